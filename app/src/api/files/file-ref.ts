import type { Attachment } from '@pacemark/domain/contract/attachments';

/** A file wherever it is: `url` is a path on the server, a picker's URI, or `kept:` and an id. */
export type FileRef = Pick<Attachment, 'url' | 'name' | 'mime' | 'sizeBytes'>;

export const keptUrl = (id: string) => `kept:${id}`;
export const keptIdOf = (url: string) => /^kept:(.+)/.exec(url)?.[1];
export const attachmentIdOf = (url: string) => /^\/attachments\/(.+)/.exec(url)?.[1];

export interface Transfer {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
