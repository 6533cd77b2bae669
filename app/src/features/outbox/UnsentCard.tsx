import { commentText } from '@pacemark/domain/contract/comments';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import type { Message, OutboxItem } from '@/api/outbox/item';
import { discard, sendAgain, useSendingProgress } from '@/api/outbox/outbox';
import { FileList } from '@/features/attachments/FileList';
import { UploadProgress } from '@/features/attachments/UploadProgress';
import { useAgo } from '@/format/ago';
import { dotted, type Mark } from '@/format/labels';
import { formatAmount } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/overlays';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextSheet } from '@/ui/TextSheet';

const QUEUED: Mark = { label: 'Queued', accent: 'sand' };
const NOT_SENT: Mark = { label: 'Not sent', accent: 'red' };

const titleOf = (message: Message) =>
  message.kind === 'report'
    ? dotted(`+${formatAmount(message.report.amount, message.unit)}`, message.indicatorName)
    : 'Your comment';
const textOf = (message: Message) =>
  message.kind === 'report' ? message.report.note : message.text;

function PostAsComment({ item: { id, message, files } }: { item: OutboxItem }) {
  const [isOpen, setOpen] = useState(false);
  const { planId, planTitle } = message;
  const filesNote =
    files.length > 0 ? ' It carries no files, so save any that you need first.' : '';
  return (
    <>
      <TextButton label="Post as comment" onPress={() => setOpen(true)} />
      {isOpen && (
        <TextSheet
          title="Post as comment"
          explanation={`A comment does not count towards progress.${filesNote}`}
          label="Comment"
          initial={`Late report: ${dotted(titleOf(message), textOf(message))}`}
          rule={commentText}
          input={{ multiline: true }}
          action="Post"
          onSubmit={(text) => sendAgain(id, { kind: 'comment', planId, planTitle, text })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** With `onOpen` it stands away from its plan, and so names it. */
export function UnsentCard({ item, onOpen }: { item: OutboxItem; onOpen?: () => void }) {
  const { id, message, files, refusal } = item;
  const progress = useSendingProgress();
  const { fraction, setback } = progress?.id === id && refusal === null ? progress : {};
  const isOnline = useIsOnline();
  const mark = refusal === null ? QUEUED : NOT_SENT;
  const text = textOf(message);

  async function askToDiscard() {
    const ifQueued = 'It will not be sent. If an earlier try reached the server, that one stands.';
    const question = {
      title: `Discard this ${message.kind}?`,
      message: refusal === null ? ifQueued : 'This cannot be undone.',
      action: 'Discard',
    };
    if (await confirm(question)) await discard(id);
  }
  return (
    <Card accent={mark.accent} testID="unsent">
      <Row
        title={titleOf(message)}
        detail={dotted(onOpen && message.planTitle, useAgo(item.queuedAt))}
        trailing={<Badge {...mark} />}
        onPress={onOpen}
      />
      {text ? <Text selectable>“{text}”</Text> : null}
      <FileList files={files} />
      {fraction !== undefined && files.length > 0 && <UploadProgress fraction={fraction} />}
      {setback && isOnline ? <Text variant="detail">Trying again shortly. {setback}</Text> : null}
      {refusal !== null && <Text tone="alarm">{refusal}</Text>}
      <View className="-mb-2 flex-row flex-wrap gap-x-5">
        {refusal !== null && message.kind === 'report' && <PostAsComment item={item} />}
        {refusal !== null && <TextButton label="Try again" onPress={() => sendAgain(id)} />}
        <TextButton label="Discard" tone="alarm" onPress={askToDiscard} />
      </View>
    </Card>
  );
}
