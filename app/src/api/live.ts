import { CatchUp } from '@pacemark/domain/catch-up';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@pacemark/domain/contract/live';
import { limits } from '@pacemark/domain/limits';
import { checkConnection } from './connection';
import { openRecordIds, queryClient, refreshAll } from './query-client';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

const watchListOf = (ids: string[]) =>
  JSON.stringify({ watching: ids.slice(-limits.watchedPerSocket) });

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
  /** The list that this socket was last sent; `null` until it is ready. */
  let lastWatchList: string | null = null;

  function sendWatchList(): void {
    const list = watchListOf(openRecordIds());
    if (lastWatchList === null || list === lastWatchList) return;
    lastWatchList = list;
    socket.send(list);
  }
  const stopWatching = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'observerAdded' || type === 'observerRemoved') sendWatchList();
  });

  function onMessage({ type, ids, personal, withinMs }: LiveMessage): void {
    if (type === 'ready') {
      retryMs = FIRST_RETRY_MS;
      lastWatchList ??= watchListOf([]);
      sendWatchList();
    }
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
      lastWatchList = null;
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
    stopWatching();
    socket.onclose = null;
    socket.close();
  };
}
