import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './client';
import { sessionStore } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Live updates mark data stale; this only bounds how long a missed one can matter.
      staleTime: 60_000,
      gcTime: 30 * 60_000,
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
