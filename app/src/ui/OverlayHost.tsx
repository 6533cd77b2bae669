import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/api/store';
import { useColumn } from '@/theme/layout';
import { Button, ButtonRow, SHARE_ROW } from './Button';
import { Card } from './Card';
import { Layer } from './Layer';
import { Notice } from './Notice';
import { questionStore, toastStore } from './overlays';
import { Text } from './Text';

const hosts = createStore<string[]>([]);

function CurrentToast() {
  const toast = useStore(toastStore);
  const place = [useColumn('form'), { top: useSafeAreaInsets().top + 8 }];
  if (!toast) return null;
  const failed = toast.kind === 'failure';
  return (
    <View role="alert" className="pointer-events-none absolute" style={place}>
      <Notice accent={failed ? 'red' : 'green'} icon={failed ? 'alert-circle' : 'check'}>
        {toast.message}
      </Notice>
    </View>
  );
}

function CurrentQuestion() {
  const question = useStore(questionStore);
  const column = useColumn('form');
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', answer } = question;
  return (
    <Layer label={title} onDismiss={() => answer(false)}>
      <View className="my-auto" style={column}>
        <Card face="gap-3 bg-card p-5">
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          <ButtonRow>
            <Button flat label={cancel} className={SHARE_ROW} onPress={() => answer(false)} />
            <Button
              flat
              primary
              label={action}
              className={SHARE_ROW}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Layer>
  );
}

/** Shows toasts and questions. A modal covers all else, so each has a host, and the newest shows. */
export function OverlayHost() {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  if (useStore(hosts).at(-1) !== id) return null;
  return (
    <>
      <CurrentToast />
      <CurrentQuestion />
    </>
  );
}
