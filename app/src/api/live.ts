import { LIVE_SIGNED_OUT, type LiveMessage } from '@pacemark/domain/contract/live';
import { checkConnection } from './connection';
import { queryClient, refreshAll } from './query-client';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
/** Onlookers catch up within this long, at random, so that they do not all ask at once. */
const CATCH_UP_MS = 800;

/**
 * Keeps a socket open and reads again what it says has changed. `onPersonal` is called when that
 * may be something of this person's own. Returns how to stop.
 */
export function followLiveUpdates(
  server: string,
  token: string,
  onPersonal?: () => void,
): () => void {
  let socket: WebSocket;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let catchUp: ReturnType<typeof setTimeout> | undefined;

  function onMessage({ type, ids, personal }: LiveMessage): void {
    if (type === 'ready') retryMs = FIRST_RETRY_MS;
    if (personal || type === 'ready') onPersonal?.();
    if (personal) return void refreshAll();
    void queryClient.invalidateQueries({
      predicate: ({ queryHash }) => ids.some((id) => queryHash.includes(id)),
    });
    catchUp ??= setTimeout(() => {
      catchUp = undefined;
      void refreshAll();
    }, Math.random() * CATCH_UP_MS);
  }

  function connect(): void {
    socket = new WebSocket(`${server.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => onMessage(JSON.parse(data as string) as LiveMessage);
    socket.onclose = ({ code }) => {
      // The next read gets 401, which signs the device out.
      if (code === LIVE_SIGNED_OUT) void refreshAll();
      checkConnection();
      retry = setTimeout(connect, retryMs * (0.5 + Math.random()));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    clearTimeout(catchUp);
    socket.onclose = null;
    socket.close();
  };
}
