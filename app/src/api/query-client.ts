import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { ApiError } from './http';
import { sessionStore } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Live updates mark data stale; this only bounds how long a missed one can matter. */
const STALE_AFTER_MS = 60_000;

type AnyQuery = Pick<Query, 'queryKey'>;

/** A read's key is `[route, request]`, and a list's `[route, request, 'pages']`. */
export const isRead = ({ queryKey }: AnyQuery) => String(queryKey[0]).startsWith('GET ');

/** The id that a read of one whole record, such as `GET /plans/:id`, asks for. */
function recordIdOf({ queryKey: [route, request] }: AnyQuery): string | undefined {
  const isRecord = /^GET \/\w+\/:id$/.test(String(route));
  return isRecord ? (request as { params: { id: string } }).params.id : undefined;
}

/** The records whose screens are open, a covered one's too. */
export const openRecordIds = () =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.getObserversCount() > 0 })
    .flatMap((query) => recordIdOf(query) ?? []);

/** Drops every other read that is about this record or lists it. Those on screen are read again. */
function forgetRecord(id: string): void {
  const predicate = (query: Query) =>
    isRead(query) &&
    recordIdOf(query) !== id &&
    JSON.stringify([query.queryKey, query.state.data]).includes(`"${id}"`);
  for (const query of queryClient.getQueryCache().findAll({ predicate, type: 'inactive' }))
    query.reset();
  void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (error.isPassing || !isRead(query)) return;
      const wasRefusedBefore = query.state.data === undefined && query.state.errorUpdateCount > 1;
      query.setState({ data: undefined });
      const id = recordIdOf(query);
      if (id && !wasRefusedBefore) forgetRecord(id);
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_AFTER_MS,
      // Reads are kept for offline use. `read-cache.ts` bounds them by size instead.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isPassing,
    },
    mutations: { networkMode: 'always' },
  },
});

// What one person has read is never shown to the next.
sessionStore.subscribe(() => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'GET /server' });
  void queryClient.resetQueries();
});

/** Marks everything stale. What is on screen is read again now, the rest when next shown. */
export const refreshAll = () => queryClient.invalidateQueries();

/** One Retry serves the whole screen, since its reads usually fail together. */
export const retryFailedReads = () =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.error instanceof ApiError && state.error.isPassing,
  });

/** For a screen that has come to the front: reads what went stale while it was covered. */
export const refreshStale = () =>
  queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(STALE_AFTER_MS) },
    { cancelRefetch: false },
  );
