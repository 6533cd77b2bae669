import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { keepAppOnDevice } from './app-shell';
import { useIsOnline, watchConnection } from './connection';
import { forgetFetchedFiles } from './files/device-files';
import { followLiveUpdates } from './live';
import { isMember } from './me';
import { keepMyPlansAtHand } from './plan-reads';
import { useApi } from './queries';
import { queryClient } from './query-client';
import { persistReads, restoreReads } from './read-cache';
import { followOtherTabs, restoreSession, useSession } from './session';

/** Keeps the device and the server in step, for whoever is signed in. */
function Sync() {
  const { server, account } = useSession();
  const token = account?.token;
  const isOnline = useIsOnline();
  const me = useApi('GET /me', {}, { enabled: account !== null }).data;
  const hasPlans = me !== undefined && isMember(me);

  useEffect(watchConnection, []);
  useEffect(persistReads, []);
  useEffect(followOtherTabs, []);
  useEffect(() => void (token ?? forgetFetchedFiles()), [token]);
  // A socket can outlive its network unnoticed, so each return to it starts a new one.
  useEffect(() => {
    if (!token || !isOnline) return;
    const myPlans = hasPlans ? keepMyPlansAtHand() : undefined;
    const stopFollowing = followLiveUpdates(server, token, myPlans?.refresh);
    return () => {
      stopFollowing();
      myPlans?.stop();
    };
  }, [server, token, isOnline, hasPlans]);
  return null;
}

/** Shows its children once what the device keeps has been restored. */
export function ApiProvider({ children }: { children: ReactNode }) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    // Whatever cannot be restored is read from the server again.
    void restoreSession()
      .then(restoreReads)
      .catch(() => undefined)
      .finally(() => setRestored(true));
    keepAppOnDevice();
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => appState.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {isRestored && <Sync />}
      {isRestored && children}
    </QueryClientProvider>
  );
}
