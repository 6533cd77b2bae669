import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer } from './default-server';
import { onStoredByOtherTab } from './other-tabs';
import { createStore, useStore } from './store';

export interface Session {
  /** The server's origin, or empty while none is set. */
  server: string;
  account: { token: string; userId: string } | null;
}

const STORAGE_KEY = 'session';

export const sessionStore = createStore<Session>({ server: defaultServer, account: null });
export const useSession = () => useStore(sessionStore);

export async function restoreSession(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored && stored !== JSON.stringify(sessionStore.get())) {
    sessionStore.set(JSON.parse(stored) as Session);
  }
}

/** Signing in or out in one tab does so in all. Returns how to stop. */
export const followOtherTabs = () => onStoredByOtherTab(STORAGE_KEY, () => void restoreSession());

/** Names the person and server that what the device keeps belongs to. */
export function deviceOwner(): string | null {
  const { server, account } = sessionStore.get();
  return account && `${server} ${account.userId}`;
}

async function save(session: Session): Promise<void> {
  sessionStore.set(session);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** A token belongs to one server, so changing server signs out. */
export const setServer = (server: string) => save({ server, account: null });
export const startSession = (account: NonNullable<Session['account']>) =>
  save({ ...sessionStore.get(), account });
export const endSession = () => save({ ...sessionStore.get(), account: null });
