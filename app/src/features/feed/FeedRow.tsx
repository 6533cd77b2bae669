import type { FeedEvent, FeedVerb } from '@pacemark/domain/contract/feed';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgo } from '@/format/ago';
import { dotted } from '@/format/labels';
import { countOf, formatAmount } from '@/format/numbers';
import type { Accent } from '@/theme/colors';
import { Card } from '@/ui/Card';
import { IconTile, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Strong, Text } from '@/ui/Text';
import { LikeButton } from './LikeButton';

const VERBS: Record<FeedVerb, { icon: IconName; accent: Accent; says: string }> = {
  planCreated: { icon: 'target', accent: 'blue', says: 'created' },
  reportApproved: { icon: 'trending-up', accent: 'green', says: 'approved progress on' },
  scorePublished: { icon: 'award', accent: 'violet', says: 'published a score for' },
  commented: { icon: 'message-circle', accent: 'sand', says: 'commented on' },
  liked: { icon: 'heart', accent: 'red', says: 'liked' },
};

/** What follows "liked", by the kind of event that was. */
const LIKED: Partial<Record<FeedVerb, string>> = {
  reportApproved: 'liked progress on',
  scorePublished: 'liked the appraisal of',
  commented: 'liked a comment on',
};

const QUOTED_CHARACTERS = 140;

function shortened(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, QUOTED_CHARACTERS).join('');
  return characters.length > QUOTED_CHARACTERS ? `${start}…` : start;
}

function detailOf({ report, comment, ownerName }: FeedEvent): string {
  if (report)
    return `${report.indicatorName} +${formatAmount(report.amount, report.unit)} by ${report.reporterName}`;
  return comment ? `“${shortened(comment)}”` : `${ownerName}’s plan`;
}

export function FeedRow({ event }: { event: FeedEvent }) {
  const navigation = useNavigation();
  const { icon, accent } = VERBS[event.verb];
  const says = (event.liked && LIKED[event.liked]) ?? VERBS[event.verb].says;
  const sentence: ReactNode = (
    <>
      <Strong>{event.actor.displayName}</Strong> {says} <Strong>{event.planTitle}</Strong>
    </>
  );
  return (
    <Card accent={accent} testID="feed-event">
      <Row
        leading={<IconTile name={icon} accent={accent} />}
        title={sentence}
        detail={dotted(detailOf(event), useAgo(event.createdAt))}
        onPress={() => navigation.navigate('Plan', { id: event.refId })}
      />
      {event.verb !== 'liked' && (
        <View className="-mb-3 -mt-2 flex-row flex-wrap items-center gap-x-5 pl-14">
          <LikeButton
            key={event.id}
            route="POST /feed/:id/like"
            id={event.id}
            likes={event.likes}
          />
          {event.commentCount > 0 && (
            <Text variant="detail">{countOf(event.commentCount, 'comment')}</Text>
          )}
        </View>
      )}
    </Card>
  );
}
