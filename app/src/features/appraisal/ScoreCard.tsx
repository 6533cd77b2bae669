import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { replyInput, type Score } from '@pacemark/domain/contract/scores';
import { hasEnded } from '@pacemark/domain/plan-rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api/writes';
import { formatInstant } from '@/format/dates';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Unloaded } from '@/ui/states';
import { Strong, Text } from '@/ui/Text';
import { TextSheet } from '@/ui/TextSheet';
import { useScore } from './score';

function Reply({ planId }: { planId: string }) {
  const [isOpen, setOpen] = useState(false);
  const { send } = useWrite('POST /plans/:id/score/reply', { done: 'The score is final.' });
  return (
    <>
      <Button flat primary label="Reply" onPress={() => setOpen(true)} />
      {isOpen && (
        <TextSheet
          title="Reply to your score"
          explanation="You can reply only once, and your reply makes the score final."
          label="Your reply"
          rule={replyInput.shape.reply}
          input={{ multiline: true }}
          action="Send reply"
          onSubmit={(reply) => send({ params: { id: planId }, body: { reply } })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function SentScore({ plan, score }: { plan: PlanDetail; score: Score }) {
  const { value, status, selfScored, leaderName, comment, reply, finalAt } = score;
  const isFinal = status === 'final';
  return (
    <Card accent="violet" testID="score">
      <View className="flex-row items-center gap-2">
        <Text variant="figure" level={2} className="min-w-0 flex-1">
          Score {value}
        </Text>
        <View>
          <Badge label={isFinal ? 'Final' : 'Sent'} accent={isFinal ? 'violet' : 'yellow'} />
        </View>
      </View>
      <Text variant="detail">
        {selfScored ? 'Self-scored' : 'Scored'} by {leaderName}
      </Text>
      {comment ? <Text>“{comment}”</Text> : null}
      {reply ? (
        <Text>
          <Strong>{plan.ownerName}</Strong> replied: “{reply}”
        </Text>
      ) : null}
      {!isFinal && finalAt && (
        <Text variant="detail">Without a reply it becomes final on {formatInstant(finalAt)}.</Text>
      )}
      {score.canReply && <Reply planId={plan.id} />}
    </Card>
  );
}

export function ScoreCard({ plan }: { plan: PlanDetail }) {
  const navigation = useNavigation();
  const isOver = hasEnded(plan.status);
  const read = useScore(plan.id, isOver);
  const score = read.data;
  if (!isOver) return null;
  if (score === undefined) return read.error && <Unloaded read={read} />;
  if (score && score.status !== 'draft') return <SentScore plan={plan} score={score} />;
  if (!plan.actions.includes('score')) return null;
  return (
    <Button
      primary
      accent="violet"
      icon="award"
      label={score ? `Finish scoring (draft: ${score.value})` : 'Score this plan'}
      onPress={() => navigation.navigate('Appraisal', { id: plan.id })}
    />
  );
}
