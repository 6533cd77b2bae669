import type { FeedEvent, FeedVerb } from '@pacemark/domain/contract/feed';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatAgo } from '@/format/dates';
import { dotted } from '@/format/labels';
import { formatAmount } from '@/format/numbers';
import type { Accent } from '@/theme/colors';
import { Card } from '@/ui/Card';
import { IconTile, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Strong } from '@/ui/Text';

const VERBS: Record<FeedVerb, { icon: IconName; accent: Accent; says: string }> = {
  planCreated: { icon: 'target', accent: 'blue', says: 'created' },
  reportApproved: { icon: 'trending-up', accent: 'green', says: 'approved progress on' },
  scorePublished: { icon: 'award', accent: 'violet', says: 'published a score for' },
  commented: { icon: 'message-circle', accent: 'sand', says: 'commented on' },
  liked: { icon: 'heart', accent: 'red', says: 'liked an update on' },
};

function detailOf({ report, comment, ownerName }: FeedEvent): string {
  if (report)
    return `${report.indicatorName} +${formatAmount(report.amount, report.unit)} by ${report.reporterName}`;
  return comment ? `“${comment}”` : `${ownerName}’s plan`;
}

export function FeedRow({ event }: { event: FeedEvent }) {
  const navigation = useNavigation();
  const { icon, accent, says } = VERBS[event.verb];
  const sentence: ReactNode = (
    <>
      <Strong>{event.actor.displayName}</Strong> {says} <Strong>{event.planTitle}</Strong>
    </>
  );
  return (
    <Card accent={accent}>
      <Row
        leading={<IconTile name={icon} accent={accent} />}
        title={sentence}
        detail={dotted(detailOf(event), formatAgo(event.createdAt))}
        onPress={() => navigation.navigate('Plan', { id: event.refId })}
      />
    </Card>
  );
}
