import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { ScoreCard } from '@/features/appraisal/ScoreCard';
import { PlanMaterials } from '@/features/attachments/PlanMaterials';
import { CommentThread } from '@/features/comments/CommentThread';
import { PlanProgressCard } from '@/features/insights/PlanProgressCard';
import { ReportButton } from '@/features/reports/ReportButton';
import { ReportList } from '@/features/reports/ReportList';
import { formatPeriod } from '@/format/dates';
import { dotted, PACE_MARKS, STATUS_MARKS } from '@/format/labels';
import type { WithParams } from '@/navigation/screen-table';
import { Badge } from '@/ui/Badge';
import { Later } from '@/ui/Later';
import { Notice } from '@/ui/Notice';
import { Page, UnloadedPage } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { IndicatorList } from './IndicatorList';
import { PlanActions } from './PlanActions';
import { PlanHistory } from './PlanHistory';

function StatusNotice({ plan }: { plan: PlanDetail }) {
  if (plan.status === 'rejected') {
    return (
      <Notice accent="red" icon="x-circle">
        Rejected: {plan.rejectionReason}
      </Notice>
    );
  }
  if (plan.status !== 'pending') return null;
  return (
    <Notice accent="yellow" icon="clock">
      Waiting for {plan.todoId ? 'you' : plan.approver.displayName} to approve it.
    </Notice>
  );
}

function About({ plan }: { plan: PlanDetail }) {
  const navigation = useNavigation();
  const listed = [
    ...plan.visibleDepts.map(({ name }) => name),
    ...plan.visibleUsers.map(({ displayName }) => displayName),
  ];
  const audience =
    plan.visibility === 'all'
      ? ['Everyone in the organisation']
      : [...listed, 'its owner, creator and approver'];
  return (
    <RowGroup>
      <Row
        title="Owner"
        detail={plan.ownerName}
        onPress={() => navigation.navigate('Member', { id: plan.ownerId })}
      />
      <Row title="Approver" detail={plan.approver.displayName} />
      <Row title="Visible to" detail={audience.join(', ')} />
    </RowGroup>
  );
}

export function PlanScreen({ route }: WithParams<{ id: string }>) {
  const { today } = useMe().membership;
  const read = useApi('GET /plans/:id', { params: { id: route.params.id } });
  const plan = read.data;
  if (!plan) return <UnloadedPage title="Plan" read={read} />;
  const wasApproved = !['draft', 'pending', 'rejected'].includes(plan.status);
  return (
    <Page
      title={plan.title}
      subtitle={dotted(plan.ownerName, plan.departmentName, formatPeriod(plan, today))}
    >
      <View className="gap-3">
        <View className="flex-row gap-2" testID="plan-status">
          <Badge {...STATUS_MARKS[plan.status]} />
          {plan.pace && <Badge {...PACE_MARKS[plan.pace]} />}
        </View>
        <StatusNotice plan={plan} />
        {plan.description ? <Text>{plan.description}</Text> : null}
        {wasApproved && <PlanProgressCard plan={plan} />}
        <ReportButton plan={plan} />
        <ScoreCard plan={plan} />
      </View>
      <Section title="Indicators">
        <IndicatorList plan={plan} />
        <PlanActions plan={plan} />
      </Section>
      <Later>
        {wasApproved && <ReportList plan={plan} />}
        <PlanMaterials plan={plan} />
        <CommentThread plan={plan} />
        <Section title="About">
          <About plan={plan} />
        </Section>
        <Section title="History">
          <PlanHistory plan={plan} />
        </Section>
      </Later>
    </Page>
  );
}
