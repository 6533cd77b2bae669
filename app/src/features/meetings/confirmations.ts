import type { Meeting } from '@pacemark/domain/contract/meetings';
import type { Mark } from '@/format/labels';

export function confirmationMark({ confirmations, attendeeIds }: Meeting): Mark {
  const confirmed = Object.keys(confirmations).length;
  return {
    label: `${confirmed}/${attendeeIds.length} confirmed`,
    accent: confirmed === attendeeIds.length ? 'green' : 'yellow',
  };
}
