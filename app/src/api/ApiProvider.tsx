import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { followLiveUpdates } from './live';
import { queryClient } from './query-client';
import { restoreSession, useSession } from './session';

/** Shows its children once what the device keeps has been restored. */
export function ApiProvider({ children }: { children: ReactNode }) {
  const [isRestored, setRestored] = useState(false);
  const { server, account } = useSession();
  const token = account?.token;

  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => appState.remove();
  }, []);
  useEffect(() => (token ? followLiveUpdates(server, token) : undefined), [server, token]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
