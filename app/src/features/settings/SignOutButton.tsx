import { call } from '@/api/client';
import { endSession } from '@/api/session';
import { Button } from '@/ui/Button';

async function signOut() {
  // The device forgets its token even when the server cannot be told.
  void call('POST /auth/sign-out', {}).catch(() => undefined);
  await endSession();
}

export function SignOutButton() {
  return <Button icon="log-out" label="Sign out" onPress={signOut} />;
}
