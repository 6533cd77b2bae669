import { call } from '@/api/client';
import { useUnsent } from '@/api/outbox/outbox';
import { endSession } from '@/api/session';
import { countOf } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/overlays';

export function SignOutButton() {
  const unsent = useUnsent().length;

  async function signOut() {
    const warning = {
      title: `${countOf(unsent, 'item has', 'items have')} not been sent`,
      message:
        'What is unsent stays on this device, and goes nowhere until you sign in here again.',
      action: 'Sign out anyway',
    };
    if (unsent > 0 && !(await confirm(warning))) return;
    // The device forgets its token even when the server cannot be told.
    void call('POST /auth/sign-out', {}).catch(() => undefined);
    await endSession();
  }
  return <Button icon="log-out" label="Sign out" onPress={signOut} />;
}
