import { Platform } from 'react-native';
import { call } from '@/api/client';
import { endSession } from '@/api/session';
import { useMayLeaveUnsent } from '@/features/outbox/leaving-unsent';
import { Button } from '@/ui/Button';

export function SignOutButton() {
  const mayLeave = useMayLeaveUnsent('Sign out anyway');

  async function signOut() {
    if (!(await mayLeave())) return;
    // The device forgets its token even when the server cannot be told.
    void call('POST /auth/sign-out', {}).catch(() => undefined);
    await endSession();
    // The next person starts at Home, not where this one left.
    if (Platform.OS === 'web' && location.pathname.endsWith('/settings'))
      history.replaceState(null, '', '/app/');
  }
  return <Button icon="log-out" label="Sign out" onPress={signOut} />;
}
