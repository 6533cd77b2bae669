import { zodResolver } from '@hookform/resolvers/zod';
import { commentText, type Comment } from '@pacemark/domain/contract/comments';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { send } from '@/api/outbox/outbox';
import { planRequests } from '@/api/plan-reads';
import { useApiPages } from '@/api/queries';
import { LikeButton } from '@/features/feed/LikeButton';
import { UnsentRows, useUnsentOf } from '@/features/outbox/UnsentItems';
import { useAgo } from '@/format/ago';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/form';
import { RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Loaded, SkeletonCards } from '@/ui/states';
import { Strong, Text } from '@/ui/Text';
import { useUnsavedGuard } from '@/ui/unsaved-guard';

const commentForm = z.object({ text: commentText });

function CommentRow({ comment }: { comment: Comment }) {
  return (
    <View className="flex-row gap-3" testID="comment">
      <Avatar person={comment.author} size={36} />
      <View className="-mb-2 flex-1">
        <Text>
          <Strong>{comment.author.displayName}</Strong>{' '}
          <Text variant="detail">{useAgo(comment.createdAt)}</Text>
        </Text>
        <Text selectable>{comment.text}</Text>
        <LikeButton route="POST /comments/:id/like" id={comment.id} likes={comment.likes} />
      </View>
    </View>
  );
}

function Composer({ plan }: { plan: PlanDetail }) {
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(commentForm),
  });
  useUnsavedGuard(formState.isDirty);
  const submit = handleSubmit(async ({ text }) => {
    const fault = await send({ kind: 'comment', planId: plan.id, planTitle: plan.title, text });
    if (fault) setError('text', { message: fault });
    else reset();
  });
  return (
    <>
      <FormText
        control={control}
        name="text"
        label="Add a comment"
        multiline
        readOnly={formState.isSubmitting}
      />
      <Button
        flat
        icon="send"
        label="Post comment"
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function CommentThread({ plan }: { plan: PlanDetail }) {
  const read = useApiPages('GET /comments', planRequests(plan.id).comments);
  const unsent = useUnsentOf(plan.id, 'comment');
  return (
    <Section title="Comments" count={plan.commentCount || undefined}>
      {read.hasMore && (
        <Button
          flat
          label="Show earlier comments"
          busy={read.isLoadingMore}
          onPress={read.loadMore}
        />
      )}
      <Loaded read={read} skeleton={<SkeletonCards count={1} lines={2} />}>
        {(newestFirst) =>
          newestFirst.length === 0 ? (
            unsent.length === 0 && <Text tone="quiet">No comments yet.</Text>
          ) : (
            <RowGroup>
              {[...newestFirst].reverse().map((comment) => (
                <CommentRow key={comment.id} comment={comment} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <UnsentRows items={unsent} />
      <Composer plan={plan} />
    </Section>
  );
}
