import * as z from 'zod';
import { call } from '@/api/client';
import { readServerAddress } from '@/api/server-address';
import { setServer, useSession } from '@/api/session';
import { useMayLeaveUnsent } from '@/features/outbox/leaving-unsent';
import { showToast } from '@/ui/overlays';
import { TextSheet } from '@/ui/TextSheet';

const address = z
  .string()
  .refine(readServerAddress, 'Enter an address, such as pacemark.example.com.')
  .overwrite((typed) => readServerAddress(typed) ?? typed);

export function ServerAddressSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const mayLeave = useMayLeaveUnsent('Change anyway');

  async function connect(server: string): Promise<boolean> {
    if (server === session.server) return true;
    try {
      await call('GET /server', {}, { server });
    } catch {
      showToast(`No Pacemark server answers at ${server}.`, 'failure');
      return false;
    }
    if (!(await mayLeave())) return false;
    await setServer(server);
    return true;
  }

  return (
    <TextSheet
      title="Server address"
      explanation={
        session.account
          ? 'Changing it signs you out on this device.'
          : 'Ask whoever runs Pacemark for you, or paste your invite link.'
      }
      label="Address"
      initial={session.server}
      rule={address}
      input={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      action="Connect"
      onSubmit={connect}
      onClose={onClose}
    />
  );
}
