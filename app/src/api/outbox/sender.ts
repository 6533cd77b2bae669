import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import { ApiError } from '../http';
import { requestOf, type OutboxItem, type QueuedFile } from './item';
import { oneAtATime, type Device, type Shelf } from './shelf';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles, and is spread so that an office's phones do not all come back at once. */
export const backOff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** The server, as one signed-in person reaches it. Its failures are `ApiError`s. */
export interface Transport {
  upload(file: QueuedFile, onProgress: (fraction: number) => void): Promise<{ id: string }>;
  post(request: ReturnType<typeof requestOf>, idempotencyKey: string): Promise<unknown>;
}

/** The item in hand: how much of its files has gone, or why it has to be tried again. */
export interface Progress {
  id: string;
  fraction?: number;
  setback?: string;
}

export interface SenderOptions {
  device: Device;
  shelf: Shelf;
  transport: Transport;
  queryClient: QueryClient;
  retryDelay?: (failures: number) => number;
  /** `null` when no item is in hand. */
  onProgress?: (progress: Progress | null) => void;
  onSent?: (item: OutboxItem, answer: unknown) => void;
  onRefused?: (item: OutboxItem, reason: string) => void;
}

const isSignedOut = (error: unknown) => error instanceof ApiError && error.status === 401;
const isFinal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !error.isPassing && !isSignedOut(error);

/**
 * Sends the shelf's items in order. One leaves the shelf only after the server has confirmed it,
 * and the next is not sent before that; so any of this can be cut short and begun again.
 */
export function createSender(options: SenderOptions) {
  const { device, shelf, transport, queryClient, retryDelay = backOff, onProgress } = options;
  const inTurn = oneAtATime(device, `${shelf.keyStart}sending`);
  let latestRun = 0;
  let isStopped = false;

  async function deliver(item: OutboxItem): Promise<unknown> {
    const { id } = item;
    const files = [...item.files];
    for (const [index, file] of files.entries()) {
      if (file.attachmentId) continue;
      const uploaded = await transport.upload(file, (fraction) =>
        onProgress?.({ id, fraction: (index + fraction) / files.length }),
      );
      files[index] = { ...file, attachmentId: uploaded.id };
      // This only spares a second upload, so a full device need not stop the report.
      await shelf.update(id, { files: [...files] }).catch(() => undefined);
    }
    try {
      return await transport.post(requestOf({ ...item, files }), id);
    } catch (error) {
      const namesFiles = isFinal(error) && error.errors[0]?.field === 'attachmentIds';
      if (!namesFiles || !item.files.some((file) => file.attachmentId)) throw error;
      // The server has cleared away an upload that waited too long. The device still has the file.
      return deliver({
        ...item,
        files: files.map((file) => ({ ...file, attachmentId: undefined })),
      });
    }
  }

  async function settle(item: OutboxItem): Promise<void> {
    onProgress?.({ id: item.id, fraction: 0 });
    try {
      const answer = await deliver(item);
      await shelf.remove(item.id);
      if (!isStopped) options.onSent?.(item, answer);
    } catch (error) {
      if (!isFinal(error)) {
        onProgress?.({ id: item.id, setback: (error as Error).message });
        throw error;
      }
      await shelf.update(item.id, { refusal: error.message });
      if (!isStopped) options.onRefused?.(item, error.message);
    }
    onProgress?.(null);
  }

  async function sendAll(): Promise<void> {
    for (;;) {
      const next = (await shelf.list()).find((item) => item.refusal === null);
      if (!next || isStopped) return;
      await settle(next);
    }
  }

  return {
    /**
     * Starts now, in place of any run that is backing off. React Query holds it while offline.
     * It settles when nothing is left to send, on a 401, or when a later run has taken over.
     */
    replay: async (): Promise<void> => {
      const run = ++latestRun;
      const replaying = new MutationObserver(queryClient, {
        mutationFn: () => inTurn(async () => (run === latestRun ? sendAll() : undefined)),
        networkMode: 'online',
        retry: (_failures, error) => !isSignedOut(error),
        retryDelay,
        gcTime: 0,
      });
      await replaying.mutate().catch(() => undefined);
      replaying.reset();
    },
    stop: () => void (isStopped = true),
  };
}
