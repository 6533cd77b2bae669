import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/api/store';
import { useColumn } from '@/theme/layout';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Layer } from './Layer';
import { Notice } from './Notice';
import { questionStore, toastStore } from './overlays';
import { SideBySide } from './SideBySide';
import { Text } from './Text';

const hosts = createStore<string[]>([]);

type HostProps = { overSheet?: boolean };

/** Clear of the tab bar, a floating button and a form's footer. */
const ABOVE_BUTTONS = 140;

/** Success shows low, off the title. A failure, or anything over a sheet, shows high, off the fields. */
function CurrentToast({ overSheet }: HostProps) {
  const toast = useStore(toastStore);
  const column = useColumn('form');
  const { top, bottom } = useSafeAreaInsets();
  if (!toast) return null;
  const failed = toast.kind === 'failure';
  if (failed || overSheet) {
    return (
      <View
        role="alert"
        pointerEvents="none"
        className="absolute"
        style={[column, { top: top + 8 }]}
      >
        <Notice accent={failed ? 'red' : 'green'} icon={failed ? 'alert-circle' : 'check'}>
          {toast.message}
        </Notice>
      </View>
    );
  }
  return (
    <KeyboardStickyView
      pointerEvents="none"
      offset={{ opened: bottom }}
      style={[column, { position: 'absolute', bottom: bottom + ABOVE_BUTTONS }]}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 self-center rounded-sheet border border-edge bg-green px-4 py-2.5"
      >
        <Icon name="check" size={18} tone="onAccent" />
        <Text strong tone="onAccent" className="shrink">
          {toast.message}
        </Text>
      </View>
    </KeyboardStickyView>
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
          <SideBySide>
            <Button flat label={cancel} onPress={() => answer(false)} />
            <Button flat primary label={action} onPress={() => answer(true)} />
          </SideBySide>
        </Card>
      </View>
    </Layer>
  );
}

/** Shows toasts and questions. A modal covers all else, so each has a host, and the newest shows. */
export function OverlayHost(props: HostProps) {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  if (useStore(hosts).at(-1) !== id) return null;
  return (
    <>
      <CurrentToast {...props} />
      <CurrentQuestion />
    </>
  );
}
