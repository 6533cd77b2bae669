import { onlineManager } from '@tanstack/react-query';
import { pagesQuery, readQuery } from './queries';
import { queryClient } from './query-client';
import { pinRecords } from './read-cache';

/** Several changes in a row lead to one round of reads. */
const GATHER_MS = 1500;

/** What a plan's screen asks for. It is read ahead under these same requests. */
export const planRequests = (id: string) => ({
  record: { params: { id } },
  reports: { params: { id }, query: { limit: 5 } },
  comments: { query: { refId: id, first: 'newest' as const, limit: 10 } },
});

async function readAhead(): Promise<void> {
  void queryClient.prefetchInfiniteQuery(pagesQuery('GET /todos', { query: {} }));
  void queryClient.prefetchInfiniteQuery(pagesQuery('GET /plans', { query: { filter: 'mine' } }));
  const active = await queryClient.fetchQuery(
    readQuery('GET /plans', { query: { filter: 'mine', status: 'active' } }),
  );
  const ids = active.items.map(({ id }) => id);
  pinRecords(ids);
  for (const id of ids) {
    const { record, reports, comments } = planRequests(id);
    await Promise.all([
      queryClient.fetchQuery(readQuery('GET /plans/:id', record)),
      queryClient.prefetchQuery(readQuery('GET /plans/:id/materials', record)),
      queryClient.prefetchInfiniteQuery(pagesQuery('GET /plans/:id/reports', reports)),
      queryClient.prefetchInfiniteQuery(pagesQuery('GET /comments', comments)),
    ]);
  }
}

/** Reads my to-dos and active plans now, and again soon after each `refresh`, so that they open offline. */
export function keepMyPlansAtHand() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function run() {
    timer = undefined;
    // A failure is made good by the next change, or the next connection.
    if (onlineManager.isOnline()) readAhead().catch(() => undefined);
  }
  run();
  return {
    refresh: () => void (timer ??= setTimeout(run, GATHER_MS)),
    stop: () => clearTimeout(timer),
  };
}
