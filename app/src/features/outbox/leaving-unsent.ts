import { useUnsent } from '@/api/outbox/outbox';
import { countOf } from '@/format/numbers';
import { confirm } from '@/ui/overlays';

/** Gives a check for whatever ends the sign-in: it asks first when something is still unsent. */
export function useMayLeaveUnsent(action: string): () => Promise<boolean> {
  const unsent = useUnsent().length;
  const warning = {
    title: `${countOf(unsent, 'item has', 'items have')} not been sent`,
    message:
      'What is unsent stays on this device, and goes nowhere until you sign in to this server again.',
    action,
  };
  return async () => unsent === 0 || confirm(warning);
}
