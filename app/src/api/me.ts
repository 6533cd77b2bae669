import type { Me, Membership } from '@pacemark/domain/contract/account';
import { createContext, useContext } from 'react';

export type Member = Me & { membership: Membership; departmentId: string };

export const isMember = (me: Me): me is Member => me.membership !== null;

export const MemberContext = createContext<Member | null>(null);

/** The signed-in member. Every screen of the navigator has one. */
export function useMe(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMe needs a signed-in member above it.');
  return member;
}
