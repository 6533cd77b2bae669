import type { Me } from '@pacemark/domain/contract/account';
import { useState } from 'react';
import { Linking, View } from 'react-native';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { countOf } from '@/format/numbers';
import { askPermission, usePermission } from '@/notifications/permission';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const DAYS = [0, 1, 2, 3, 4, 5, 6, 7];
const describeDays = (days: number) =>
  days === 0 ? 'On its last day' : `${countOf(days, 'day')} before its last day`;
const DUE_SOON = 'When a plan of mine is ending';

const PERMISSION_WORDS = {
  granted: 'On',
  unasked: 'Off. Tap to allow them.',
  denied: 'Off',
  unsupported: 'Only in the phone app, which follows the choices below.',
};

export function ReminderSettings() {
  const { dailyDigest, dueSoonDays } = useMe().reminderPrefs;
  const permission = usePermission();
  const update = useWrite('PATCH /me');
  const [isChoosing, setChoosing] = useState(false);
  const save = (reminderPrefs: Partial<Me['reminderPrefs']>) =>
    update.send({ body: { reminderPrefs } });
  return (
    <Section title="Reminders">
      {permission === 'denied' && (
        <>
          <Notice accent="yellow" icon="bell-off">
            Notifications are switched off for Pacemark. The badge on To-do still counts what waits
            for you.
          </Notice>
          <Button
            flat
            icon="external-link"
            label="Open system settings"
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
      <RowGroup>
        <Row
          leading={<Icon name="bell" />}
          title="Notifications"
          detail={permission && PERMISSION_WORDS[permission]}
          onPress={permission === 'unasked' ? () => void askPermission() : undefined}
        />
        <Row
          leading={<Icon name="sunrise" />}
          title="Daily digest"
          detail="Every day at 09:00"
          checked={dailyDigest}
          onPress={() => void save({ dailyDigest: !dailyDigest })}
        />
        <Row
          leading={<Icon name="flag" />}
          title={DUE_SOON}
          detail={describeDays(dueSoonDays)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Text variant="detail">
        The digest and plan reminders arrive even when the app is closed. A new to-do can notify you
        only while the app runs, or when you next open it.
      </Text>
      {isChoosing && (
        <Sheet title="Remind me of a plan" onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={DUE_SOON}>
            {DAYS.map((days) => (
              <Row
                key={days}
                radio
                title={describeDays(days)}
                checked={days === dueSoonDays}
                onPress={() =>
                  void save({ dueSoonDays: days }).then((saved) => saved && setChoosing(false))
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
