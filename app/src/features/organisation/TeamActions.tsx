import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useApi } from '@/api/queries';
import { HandOverTeamButton, PendingHandover } from '@/features/handovers/Handover';
import { Button } from '@/ui/Button';
import { InviteSheet } from './InviteSheet';
import { TeamSheet } from './TeamSheet';

/** What the viewer may do to a team. A plain member gets nothing. */
export function TeamActions({ teamId }: { teamId: string }) {
  const navigation = useNavigation();
  const team = useApi('GET /departments/:id', { params: { id: teamId } }).data;
  const [sheet, setSheet] = useState<'invite' | 'edit' | 'add' | null>(null);
  if (!team || team.actions.length === 0) return null;
  const may = (action: (typeof team.actions)[number]) => team.actions.includes(action);
  const close = () => setSheet(null);
  return (
    <View className="gap-3">
      <View className="max-w-[640px] flex-row flex-wrap gap-2">
        {may('invite') && (
          <Button flat className="grow" label="Invite" onPress={() => setSheet('invite')} />
        )}
        {may('handOver') && !team.pendingHandover && <HandOverTeamButton team={team} />}
        {may('seeInsights') && (
          <Button
            flat
            className="grow"
            label="Roles"
            onPress={() => navigation.navigate('Roles')}
          />
        )}
        {may('edit') && (
          <Button flat className="grow" label="Add team" onPress={() => setSheet('add')} />
        )}
        {may('edit') && (
          <Button flat className="grow" label="Edit team" onPress={() => setSheet('edit')} />
        )}
      </View>
      {team.pendingHandover && <PendingHandover handover={team.pendingHandover} />}
      {sheet === 'invite' && <InviteSheet team={team} onClose={close} />}
      {sheet === 'add' && <TeamSheet under={team} onClose={close} />}
      {sheet === 'edit' && (
        <TeamSheet team={team} onClose={close} onDeleted={() => navigation.goBack()} />
      )}
    </View>
  );
}
