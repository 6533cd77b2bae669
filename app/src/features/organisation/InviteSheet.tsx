import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useSession } from '@/api/session';
import { useWrite } from '@/api/writes';
import { inviteLink } from '@/features/auth/invite-link';
import { Button, TextButton } from '@/ui/Button';
import { confirm, showToast } from '@/ui/overlays';
import { Sheet } from '@/ui/Sheet';
import { SideBySide } from '@/ui/SideBySide';
import { Text } from '@/ui/Text';
import type { Named } from './pickers';

async function copy(what: string, text: string) {
  if (await setStringAsync(text)) showToast(`${what} copied.`);
  else showToast(`${what} could not be copied. Select it and copy it yourself.`, 'failure');
}

export function InviteSheet({ team, onClose }: { team: Named; onClose: () => void }) {
  const { organisation, isOwner } = useMe().membership;
  const inviteCode = organisation.inviteCode ?? '';
  const link = inviteLink(useSession().server, { inviteCode, departmentId: team.id });
  const replacement = useWrite('POST /orgs/invite-code', { done: 'The code has been replaced.' });
  async function replace() {
    const message = 'The old code and its links stop working. Requests already made stay.';
    if (await confirm({ title: 'Replace the code?', message, action: 'Replace' }))
      await replacement.send({});
  }
  return (
    <Sheet title={`Invite to ${team.name}`} onClose={onClose}>
      <Text tone="quiet">
        People sign in, enter the code and wait to be admitted. The link fills the code in, and asks
        this team’s leader too.
      </Text>
      <View className="items-center gap-2 rounded-field bg-well p-4">
        <Text variant="title" selectable className="tracking-widest" testID="invite-code">
          {inviteCode}
        </Text>
        <Text variant="small" selectable className="text-center" testID="invite-link">
          {link}
        </Text>
      </View>
      <SideBySide>
        <Button primary icon="copy" label="Copy code" onPress={() => copy('Code', inviteCode)} />
        <Button icon="link" label="Copy link" onPress={() => copy('Link', link)} />
      </SideBySide>
      {isOwner && <TextButton label="Replace the code" onPress={replace} />}
    </Sheet>
  );
}
