import type { RequestOf, ResponseOf, RouteKey } from '@pacemark/domain/contract/index';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showToast } from '@/ui/overlays';
import { call, type ApiError } from './client';
import { newKey } from './new-key';
import { refreshAll } from './query-client';

type WriteKey = Exclude<RouteKey, `GET ${string}`>;

interface WriteOptions {
  /** The toast that confirms success. */
  done?: string;
  /** Returns true when it has shown the error itself, so that no toast is needed. */
  onError?: (error: ApiError) => boolean | void;
}

/**
 * A write. `send` gives the answer, or `undefined` once a failure has been shown in a toast.
 * Sending the same request again after a failure reuses its key, so it cannot count twice.
 */
export function useWrite<Key extends WriteKey>(key: Key, { done, onError }: WriteOptions = {}) {
  const unconfirmed = useRef<{ content: string; idempotencyKey: string }>(null);
  const { mutateAsync, isPending } = useMutation({
    mutationFn(request: RequestOf<Key>) {
      const content = JSON.stringify(request);
      if (unconfirmed.current?.content !== content) {
        unconfirmed.current = { content, idempotencyKey: newKey() };
      }
      return call(key, request, { idempotencyKey: unconfirmed.current.idempotencyKey });
    },
    onSuccess() {
      unconfirmed.current = null;
      if (done) showToast(done);
      void refreshAll();
    },
    onError(error) {
      if (!onError?.(error)) showToast(error.message, 'failure');
      // A refusal of this kind means that the screen was out of date.
      if ([403, 409].includes(error.status)) void refreshAll();
    },
  });
  const send = (request: RequestOf<Key>): Promise<ResponseOf<Key> | undefined> =>
    mutateAsync(request).catch(() => undefined);
  return { send, isPending };
}
