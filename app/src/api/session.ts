import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultServer } from './default-server';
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
  if (stored) sessionStore.set(JSON.parse(stored) as Session);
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
