import type { ReportInput } from '@pacemark/domain/contract/reports';
import type { FileRef } from '../files/file-ref';

/** What is to be sent, with enough of its plan to show it without the plan. */
export type Message = { planId: string; planTitle: string } & (
  | {
      kind: 'report';
      report: Omit<ReportInput, 'attachmentIds'>;
      indicatorName: string;
      unit: string;
    }
  | { kind: 'comment'; text: string }
);

export interface QueuedFile extends FileRef {
  /** Names the device's copy, and is its upload's idempotency key. */
  id: string;
  /** Set once it is on the server. */
  attachmentId?: string | undefined;
}

export interface OutboxItem {
  /** Also its idempotency key. */
  id: string;
  /** Counted, not timed: a device's clock can be set back. */
  position: number;
  message: Message;
  files: QueuedFile[];
  /** For display only. */
  queuedAt: number;
  /** Why the server refused it for good; `null` while it is queued. */
  refusal: string | null;
}

export function requestOf({ message, files }: OutboxItem) {
  const { planId } = message;
  if (message.kind === 'comment') {
    return ['POST /comments', { body: { refId: planId, text: message.text } }] as const;
  }
  const body = { ...message.report, attachmentIds: files.map((file) => file.attachmentId) };
  return ['POST /plans/:id/reports', { params: { id: planId }, body }] as const;
}
