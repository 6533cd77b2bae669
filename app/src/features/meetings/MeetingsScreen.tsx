import type { Meeting } from '@pacemark/domain/contract/meetings';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useApiPages } from '@/api/queries';
import { formatInstant } from '@/format/dates';
import { dotted } from '@/format/labels';
import { useShareOfRow } from '@/theme/layout';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { PressableCard } from '@/ui/Card';
import { ListPage } from '@/ui/ListPage';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { confirmationMark } from './confirmations';

function MeetingCard({ meeting }: { meeting: Meeting }) {
  const navigation = useNavigation();
  const mark = confirmationMark(meeting);
  return (
    <PressableCard
      accent={mark.accent}
      onPress={() => navigation.navigate('Meeting', { id: meeting.id })}
    >
      <View className="flex-row flex-wrap items-start gap-2">
        <Text variant="heading" style={useShareOfRow(120)}>
          {meeting.title}
        </Text>
        <Badge {...mark} />
      </View>
      <Text variant="detail">{dotted(formatInstant(meeting.date), meeting.creatorName)}</Text>
    </PressableCard>
  );
}

export function MeetingsScreen() {
  const navigation = useNavigation();
  return (
    <ListPage
      title="Meetings"
      read={useApiPages('GET /meetings', { query: {} })}
      renderItem={(meeting) => <MeetingCard meeting={meeting} />}
      empty={
        <EmptyState
          icon="file-text"
          title="No meetings yet"
          hint="Record one, and its attendees are asked to confirm the minutes."
        />
      }
      floating={
        <Button
          primary
          icon="plus"
          label="New meeting"
          onPress={() => navigation.navigate('NewMeeting')}
        />
      }
    />
  );
}
