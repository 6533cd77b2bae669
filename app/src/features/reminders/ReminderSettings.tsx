import type { Me } from '@pacemark/domain/contract/account';
import { Linking, View } from 'react-native';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { countOf } from '@/format/numbers';
import { askPermission, usePermission } from '@/notifications/permission';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const DAYS = Array.from({ length: 8 }, (_, value) => ({ value, label: String(value) }));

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
  const save = (reminderPrefs: Partial<Me['reminderPrefs']>) =>
    void update.send({ body: { reminderPrefs } });
  const day =
    dueSoonDays === 0 ? 'On its last day' : `${countOf(dueSoonDays, 'day')} before its last day`;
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
          title="Notifications"
          detail={permission && PERMISSION_WORDS[permission]}
          onPress={permission === 'unasked' ? () => void askPermission() : undefined}
        />
        <Row
          title="Daily digest"
          detail="Every day at 09:00"
          checked={dailyDigest}
          onPress={() => save({ dailyDigest: !dailyDigest })}
        />
        <View className="gap-2 pb-1.5">
          <Row title="When a plan of mine is ending" detail={day} />
          <Choice
            label="Days before a plan ends"
            options={DAYS}
            value={dueSoonDays}
            onChange={(days) => save({ dueSoonDays: days })}
          />
        </View>
      </RowGroup>
      <Text variant="detail">
        These two arrive even when the app is closed. A new to-do can notify you only while the app
        runs, or when you next open it.
      </Text>
    </Section>
  );
}
