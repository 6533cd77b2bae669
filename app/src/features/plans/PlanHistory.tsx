import type { PlanDetail, PlanEvent, PlanEventKind } from '@pacemark/domain/contract/plans';
import { formatDate } from '@/format/dates';
import { dotted } from '@/format/labels';
import { Icon, type IconName } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';

/** Decisions on reports are told beside the reports; only their undoing belongs here. */
const TOLD: Partial<Record<PlanEventKind, { icon: IconName; by: string; byDeadline?: string }>> = {
  created: { icon: 'edit-3', by: 'Drafted by' },
  submitted: { icon: 'send', by: 'Submitted by' },
  withdrawn: { icon: 'corner-up-left', by: 'Withdrawn by' },
  approved: { icon: 'check', by: 'Approved by' },
  rejected: { icon: 'x', by: 'Rejected by' },
  handedOver: { icon: 'repeat', by: 'Handed over to' },
  closed: { icon: 'lock', by: 'Closed by', byDeadline: 'Closed after its end date' },
  scored: {
    icon: 'award',
    by: 'Score made final by a reply from',
    byDeadline: 'Score became final',
  },
  reportTakenBack: { icon: 'rotate-ccw', by: 'A report’s approval taken back by' },
};

function toRow(event: PlanEvent, index: number) {
  const told = TOLD[event.kind];
  if (!told) return null;
  const by = event.selfApproved ? 'Self-approved by' : told.by;
  return (
    <Row
      key={index}
      leading={<Icon name={told.icon} tone="quiet" />}
      title={event.actorName ? `${by} ${event.actorName}` : told.byDeadline}
      detail={dotted(formatDate(event.date), event.reason && `“${event.reason}”`)}
    />
  );
}

export function PlanHistory({ plan }: { plan: PlanDetail }) {
  return <RowGroup>{plan.history.map(toRow).reverse()}</RowGroup>;
}
