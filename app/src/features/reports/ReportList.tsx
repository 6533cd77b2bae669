import { reason as reasonRule } from '@pacemark/domain/contract/fields';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import type { Report } from '@pacemark/domain/contract/reports';
import { useState } from 'react';
import { View } from 'react-native';
import { planRequests } from '@/api/plan-reads';
import { useApiPages } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { FileList } from '@/features/attachments/FileList';
import { UnsentRows, useUnsentOf } from '@/features/outbox/UnsentItems';
import { useAgo } from '@/format/ago';
import { dotted, type Mark } from '@/format/labels';
import { formatAmount } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { TextButton } from '@/ui/Button';
import { RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Loaded, ShowMore, SkeletonCards } from '@/ui/states';
import { Text } from '@/ui/Text';
import { TextSheet } from '@/ui/TextSheet';

const MARKS: Record<Report['status'], Mark> = {
  pending: { label: 'Pending', accent: 'yellow' },
  approved: { label: 'Approved', accent: 'green' },
  rejected: { label: 'Rejected', accent: 'red' },
};

function TakeBack({ report }: { report: Report }) {
  const [isOpen, setOpen] = useState(false);
  const takeBack = useWrite('POST /reports/:id/take-back', { done: 'Approval taken back.' });
  return (
    <>
      <TextButton label="Take back approval" onPress={() => setOpen(true)} />
      {isOpen && (
        <TextSheet
          title="Take back approval"
          explanation="The report becomes rejected and stops counting. The history keeps both steps."
          label="Reason"
          rule={reasonRule}
          input={{ multiline: true }}
          action="Take back"
          onSubmit={(reason) => takeBack.send({ params: { id: report.id }, body: { reason } })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function ReportRow({ plan, report }: { plan: PlanDetail; report: Report }) {
  const indicator = plan.indicators.find(({ id }) => id === report.planIndicatorId);
  const approval = report.selfApproved ? 'self-approved' : `approved by ${report.reviewerName}`;
  return (
    <View className="gap-1" testID="report">
      <View className="flex-row items-start gap-2 pt-1">
        <Text strong className="flex-1">
          {dotted(`+${formatAmount(report.amount, indicator?.unit ?? '')}`, indicator?.name)}
        </Text>
        <Badge {...MARKS[report.status]} />
      </View>
      <Text variant="detail">
        {dotted(
          report.reporterName,
          useAgo(report.createdAt),
          report.status === 'approved' && approval,
        )}
      </Text>
      {report.note ? <Text>“{report.note}”</Text> : null}
      <FileList files={report.attachments} />
      {report.reason ? (
        <Text tone="alarm">
          {report.reviewerName}: {report.reason}
        </Text>
      ) : null}
      {report.canTakeBack && <TakeBack report={report} />}
    </View>
  );
}

export function ReportList({ plan }: { plan: PlanDetail }) {
  const read = useApiPages('GET /plans/:id/reports', planRequests(plan.id).reports);
  const unsent = useUnsentOf(plan.id, 'report');
  return (
    <Section title="Reports">
      <UnsentRows items={[...unsent].reverse()} />
      <Loaded read={read} skeleton={<SkeletonCards count={1} />}>
        {(reports) =>
          reports.length === 0 ? (
            unsent.length === 0 && <Text tone="quiet">Nothing has been reported yet.</Text>
          ) : (
            <RowGroup>
              {reports.map((report) => (
                <ReportRow key={report.id} plan={plan} report={report} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}
