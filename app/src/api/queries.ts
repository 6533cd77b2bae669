import type { Page } from '@pacemark/domain/contract/fields';
import type { RequestOf, ResponseOf, RouteKey } from '@pacemark/domain/contract/index';
import { NavigationContext } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { call, type ApiError } from './client';
import type { AnyRequest } from './http';

type ReadKey = Extract<RouteKey, `GET ${string}`>;
export type PagedKey = {
  [Key in ReadKey]: ResponseOf<Key> extends Page<unknown> ? Key : never;
}[ReadKey];
export type ItemOf<Key extends PagedKey> = ResponseOf<Key> extends Page<infer Item> ? Item : never;

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last request's answer until the new one arrives, as when a search is typed. */
  keepPrevious?: boolean;
}

/** A read as a screen needs it. With neither `data` nor `error` it is still loading. */
export interface Read<Data> {
  data: Data | undefined;
  error: ApiError | null;
  /** No data yet, and none is coming until the connection is back. */
  isWaitingForNetwork: boolean;
  /** When `data` was read, in milliseconds since 1970. Who asks is drawn again after every read. */
  readAt: () => number;
  refetch: () => Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** An empty search is no search, so both share one entry in the cache. */
function canonical(request: object): object {
  const { query } = request as AnyRequest;
  if (!query) return request;
  const given = Object.entries(query).filter(([, value]) => value !== '');
  return { ...request, query: Object.fromEntries(given) };
}

export const readQuery = <Key extends ReadKey>(key: Key, request: RequestOf<Key>) =>
  queryOptions<ResponseOf<Key>>({
    queryKey: [key, canonical(request)],
    queryFn: () => call(key, request),
  });

export function pagesQuery<Key extends PagedKey>(key: Key, request: RequestOf<Key>) {
  type AnswerPage = ResponseOf<Key> & Page<ItemOf<Key>>;
  const { query } = request as AnyRequest;
  return infiniteQueryOptions({
    queryKey: [key, canonical(request), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      call(key, { ...request, query: { ...query, cursor } }) as Promise<AnswerPage>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

function useShared({ enabled = true, keepPrevious }: ReadOptions) {
  // A covered screen reads nothing until it is back in front; see `refreshStale`. Asking only
  // when it matters spares drawing both screens again whenever one covers another.
  const screen = useContext(NavigationContext);
  return {
    enabled: () => enabled && (screen?.isFocused() ?? true),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** What the server now refuses is not shown, even if it was read before. */
const isRefusal = (error: ApiError | null) => error !== null && !error.isPassing;

export function useApi<Key extends ReadKey>(
  key: Key,
  request: RequestOf<Key>,
  options: ReadOptions = {},
): Read<ResponseOf<Key>> {
  const query = useQuery<ResponseOf<Key>>({
    ...readQuery(key, request),
    ...(useShared(options) as object),
  });
  const { data, error, isPaused, refetch } = query;
  return {
    data: isRefusal(error) ? undefined : data,
    error,
    isWaitingForNetwork: isPaused && data === undefined,
    readAt: () => query.dataUpdatedAt,
    refetch,
  };
}

/** A list that is read a page at a time. `firstPage` has any fields beside the items. */
export function useApiPages<Key extends PagedKey>(
  key: Key,
  request: RequestOf<Key>,
  options: ReadOptions = {},
): PagedRead<ItemOf<Key>> & { firstPage: ResponseOf<Key> | undefined } {
  const pages = useInfiniteQuery({
    ...pagesQuery(key, request),
    ...(useShared(options) as object),
  });
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage } = pages;
  const read = isRefusal(error) ? undefined : pages.data;
  const data = useMemo(() => read?.pages.flatMap((page): ItemOf<Key>[] => page.items), [read]);
  return {
    data,
    firstPage: read?.pages[0],
    error,
    isWaitingForNetwork: pages.isPaused && data === undefined,
    readAt: () => pages.dataUpdatedAt,
    refetch: pages.refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
