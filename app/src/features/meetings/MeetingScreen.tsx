import type { MeetingDetail } from '@pacemark/domain/contract/meetings';
import { useNavigation } from '@react-navigation/native';
import { useApi } from '@/api/queries';
import { Decision } from '@/features/todos/Decision';
import { formatInstant } from '@/format/dates';
import { dotted } from '@/format/labels';
import type { WithParams } from '@/navigation/screen-table';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Page, UnloadedPage } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { confirmationMark } from './confirmations';

function Attendees({ meeting }: { meeting: MeetingDetail }) {
  return (
    <RowGroup>
      {meeting.attendees.map((person) => {
        const confirmedAt = meeting.confirmations[person.id];
        const state = confirmedAt ? `Confirmed ${formatInstant(confirmedAt)}` : 'Not confirmed';
        return (
          <Row
            key={person.id}
            leading={<Avatar person={person} />}
            title={person.displayName}
            detail={dotted(state, !person.active && 'Deactivated')}
            trailing={confirmedAt && <Icon name="check" />}
          />
        );
      })}
    </RowGroup>
  );
}

export function MeetingScreen({ route }: WithParams<{ id: string }>) {
  const navigation = useNavigation();
  const { id } = route.params;
  const read = useApi('GET /meetings/:id', { params: { id } });
  const meeting = read.data;
  if (!meeting) return <UnloadedPage title="Meeting" read={read} />;
  const mark = confirmationMark(meeting);
  return (
    <Page
      title={meeting.title}
      subtitle={dotted(formatInstant(meeting.date), `Recorded by ${meeting.creatorName}`)}
      actions={
        meeting.canEdit && (
          <IconButton
            icon="edit-2"
            label="Edit meeting"
            onPress={() => navigation.navigate('EditMeeting', { id })}
          />
        )
      }
    >
      <Section title="Minutes">
        <Card accent={mark.accent} face="gap-3 bg-card p-4">
          <Badge {...mark} />
          <Text selectable>{meeting.minutes}</Text>
          {meeting.todoId && (
            <Decision
              todoId={meeting.todoId}
              subject={meeting.title}
              done="Minutes confirmed."
              approveLabel="Confirm"
              rejectLabel={null}
            />
          )}
        </Card>
      </Section>
      <Section title="Attendees" count={meeting.attendees.length}>
        <Attendees meeting={meeting} />
      </Section>
    </Page>
  );
}
