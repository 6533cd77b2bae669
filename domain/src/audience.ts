import type { Directory, Person } from './directory.ts';
import { hasEnded, type PlanStatus } from './plan-rules.ts';
import { approverOf, scorerOf } from './routing.ts';

/** The whole organisation, or the people and teams (with their sub-teams) of these ids. */
export type Audience = 'all' | readonly string[];

interface AudiencePlan {
  status: PlanStatus;
  ownerId: string;
  createdBy: string;
  departmentId: string;
  approvedBy: string | null;
  rejectedBy: string | null;
  visibility: 'all' | 'partial';
  visibleDeptIds: readonly string[];
  visibleUserIds: readonly string[];
}

/** Who sees a plan and all that derives from it. `reviewerIds` hold its pending reports. */
export function audienceOf(
  org: Directory,
  plan: AudiencePlan,
  reviewerIds: readonly string[],
): Audience {
  const authorsAnd = (...others: (string | null)[]) => [
    ...new Set([plan.ownerId, plan.createdBy, ...others].filter((id) => id !== null)),
  ];
  if (plan.status === 'draft') return authorsAnd();
  if (plan.status === 'rejected') return authorsAnd(plan.rejectedBy);
  if (plan.visibility === 'all') return 'all';
  return authorsAnd(
    plan.approvedBy,
    approverOf(org, plan),
    hasEnded(plan.status) ? scorerOf(org, plan) : null,
    ...reviewerIds,
    ...plan.visibleDeptIds,
    ...plan.visibleUserIds,
  );
}

export const namesAny = (audience: Audience, principals: readonly string[]) =>
  audience === 'all' || principals.some((id) => audience.includes(id));

export const isInAudience = (org: Directory, person: Person, audience: Audience) =>
  person.active && namesAny(audience, org.principalsOf(person));

/** Whether someone who sees the plan also sees its score's value, comment and reply. */
export function seesScore(
  org: Directory,
  person: Person,
  plan: { ownerId: string; departmentId: string },
  score: { leaderId: string; status: 'draft' | 'sent' | 'final' },
): boolean {
  const isDraft = score.status === 'draft';
  if (person.id === (isDraft ? scorerOf(org, plan) : score.leaderId)) return true;
  if (person.id === plan.ownerId) return !isDraft;
  return org.oversees(person, plan.departmentId);
}
