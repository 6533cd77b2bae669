import { CatchUp } from '@pacemark/domain/catch-up';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@pacemark/domain/contract/live';
import { checkConnection } from './connection';
import { queryClient, refreshAll } from './query-client';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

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
  const catchUp = new CatchUp(() => void refreshAll());

  function onMessage({ type, ids, personal, withinMs }: LiveMessage): void {
    if (type === 'ready') retryMs = FIRST_RETRY_MS;
    if (personal || type === 'ready') onPersonal?.();
    if (personal) return void refreshAll();
    void queryClient.invalidateQueries({
      predicate: ({ queryHash }) => ids.some((id) => queryHash.includes(id)),
    });
    catchUp.within(withinMs);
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
    catchUp.cancel();
    socket.onclose = null;
    socket.close();
  };
}
