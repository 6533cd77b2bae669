import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { isRead, queryClient } from './query-client';
import { deviceOwner, sessionStore } from './session';

const STORAGE_KEY = 'reads';
/** At 3 bytes each, still under Android's 2 MB for one value. It leaves the outbox its room. */
export const CACHE_CHARACTERS = 600_000;
const SAVE_WITHIN_MS = 1000;

interface Snapshot {
  /** Reads made by another person, server or version of the app are never restored. */
  madeBy: string;
  reads: [key: QueryKey, data: unknown, readAt: number][];
}

const maker = () => `${deviceOwner()} ${Constants.expoConfig?.version}`;

let pinnedIds: string[] = [];
/** Reads about these records are the last to be dropped. */
export const pinRecords = (ids: string[]) => void (pinnedIds = ids);

function rankOf({ queryKey, queryHash }: Query): number {
  if (queryKey[0] === 'GET /me') return 0;
  return pinnedIds.some((id) => queryHash.includes(id)) ? 1 : 2;
}

const jsonByData = new WeakMap<object, string>();

/** A list is kept by its first page. */
function jsonOf({ queryKey, state }: Query): string {
  const data = state.data as InfiniteData<unknown>;
  const isList = queryKey[2] === 'pages';
  const json =
    jsonByData.get(data) ??
    JSON.stringify(isList ? { pages: data.pages.slice(0, 1), pageParams: [''] } : data);
  jsonByData.set(data, json);
  return `[${JSON.stringify(queryKey)},${json},${state.dataUpdatedAt}]`;
}

/** The most needed and most recent reads that fit. The rest leave memory too, unless on screen. */
function readsThatFit(): string[] {
  const cache = queryClient.getQueryCache();
  const reads = cache
    .findAll({ predicate: (query) => isRead(query) && query.state.data !== undefined })
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept: string[] = [];
  let room = CACHE_CHARACTERS;
  for (const query of reads) {
    const json = jsonOf(query);
    if (json.length < room) {
      kept.push(json);
      room -= json.length + 1;
    } else if (query.getObserversCount() === 0) cache.remove(query);
  }
  return kept;
}

async function save(): Promise<void> {
  if (deviceOwner() === null) return AsyncStorage.removeItem(STORAGE_KEY);
  const snapshot = `{"madeBy":${JSON.stringify(maker())},"reads":[${readsThatFit().join()}]}`;
  // On a full device the last snapshot must go, since it may hold what has since been refused.
  await AsyncStorage.setItem(STORAGE_KEY, snapshot).catch(() =>
    AsyncStorage.removeItem(STORAGE_KEY),
  );
}

export async function restoreReads(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  const snapshot = stored === null ? null : (JSON.parse(stored) as Snapshot);
  if (snapshot?.madeBy !== maker()) return AsyncStorage.removeItem(STORAGE_KEY);
  for (const [key, data, updatedAt] of snapshot.reads) {
    queryClient.setQueryData(key, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Keeps the device's copy in step with what is read. Returns how to stop. */
export function persistReads(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveNow() {
    clearTimeout(timer);
    timer = undefined;
    void save();
  }
  const stops = [
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData =
        event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
      if (hasNewData || event.type === 'removed') timer ??= setTimeout(saveNow, SAVE_WITHIN_MS);
    }),
    // An app that is put away may be ended without another word.
    focusManager.subscribe((isFocused) => !isFocused && timer && saveNow()),
    sessionStore.subscribe(saveNow),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
