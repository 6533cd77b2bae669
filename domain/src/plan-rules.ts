import type { Directory, Person } from './directory.ts';
import { notAllowed, wrongState } from './refusal.ts';
import { scorerOf } from './routing.ts';

export const PLAN_STATUSES = [
  'draft',
  'pending',
  'rejected',
  'active',
  'closed',
  'scored',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const hasEnded = (status: PlanStatus) => status === 'closed' || status === 'scored';

export const PLAN_ACTIONS = [
  'edit',
  'editTerms',
  'changeVisibility',
  'submit',
  'withdraw',
  'delete',
  'report',
  'close',
  'handOver',
  'score',
] as const;
export type PlanAction = (typeof PLAN_ACTIONS)[number];

interface RuledPlan {
  status: PlanStatus;
  ownerId: string;
  departmentId: string;
  submittedBy: string | null;
}

type Who = (org: Directory, person: Person, plan: RuledPlan) => boolean;

const owner: Who = (_org, person, plan) => person.id === plan.ownerId;

const editor: Who = (org, person, plan) =>
  owner(org, person, plan) || org.canPlanIn(person, plan.departmentId);

/** The owner or, once the owner is deactivated, a leader above them or above the plan. */
const keeper: Who = (org, person, plan) => {
  const planOwner = org.person(plan.ownerId);
  if (planOwner.active) return person.id === planOwner.id;
  return org.oversees(person, planOwner.departmentId) || org.oversees(person, plan.departmentId);
};

const UNLOCKED = ['draft', 'rejected'] as const;
const EDITORS = 'its owner, or someone who may create plans for its team,';

const RULES: Record<
  PlanAction,
  { who: Who; forbidden: string; when: readonly PlanStatus[]; untimely: string }
> = {
  edit: {
    who: editor,
    forbidden: `Only ${EDITORS} can edit a plan.`,
    when: PLAN_STATUSES,
    untimely: 'it cannot be edited',
  },
  editTerms: {
    who: editor,
    forbidden: `Only ${EDITORS} can edit a plan.`,
    when: UNLOCKED,
    untimely: 'its owner, dates and indicators are locked',
  },
  changeVisibility: {
    who: (org, person, plan) => org.has(person, 'plan.create') && editor(org, person, plan),
    forbidden: 'Changing who sees a plan needs the permission to create plans.',
    when: PLAN_STATUSES,
    untimely: 'its visibility is locked',
  },
  submit: {
    who: editor,
    forbidden: `Only ${EDITORS} can submit a plan.`,
    when: UNLOCKED,
    untimely: 'it cannot be submitted',
  },
  withdraw: {
    who: (_org, person, plan) => person.id === plan.submittedBy,
    forbidden: 'Only whoever submitted it can withdraw a plan.',
    when: ['pending'],
    untimely: 'it cannot be withdrawn',
  },
  delete: {
    who: editor,
    forbidden: `Only ${EDITORS} can delete a plan.`,
    when: UNLOCKED,
    untimely: 'it cannot be deleted',
  },
  report: {
    who: owner,
    forbidden: 'Only its owner can report on a plan.',
    when: ['active'],
    untimely: 'it takes no reports',
  },
  close: {
    who: keeper,
    forbidden: 'Only its owner can close a plan.',
    when: ['active'],
    untimely: 'it cannot be closed now',
  },
  handOver: {
    who: keeper,
    forbidden: 'Only its owner can hand a plan over.',
    when: ['draft', 'pending', 'rejected', 'active'],
    untimely: 'it cannot be handed over',
  },
  score: {
    who: (org, person, plan) => person.id === scorerOf(org, plan),
    forbidden: 'This plan is not yours to score.',
    when: ['closed'],
    untimely: 'it cannot be scored now',
  },
};

const STATUS_WORDS: Record<PlanStatus, string> = {
  draft: 'is a draft',
  pending: 'is waiting for approval',
  rejected: 'was rejected',
  active: 'is active',
  closed: 'has closed',
  scored: 'has closed and been scored',
};

/** What a person who can see the plan may do with it now. */
export function planActionsOf(org: Directory, person: Person, plan: RuledPlan): PlanAction[] {
  return PLAN_ACTIONS.filter(
    (action) => RULES[action].when.includes(plan.status) && RULES[action].who(org, person, plan),
  );
}

export function requirePlanAction(
  org: Directory,
  person: Person,
  plan: RuledPlan,
  action: PlanAction,
): void {
  const rule = RULES[action];
  if (!rule.who(org, person, plan)) throw notAllowed(rule.forbidden);
  if (!rule.when.includes(plan.status)) {
    throw wrongState(`This plan ${STATUS_WORDS[plan.status]}, so ${rule.untimely}.`);
  }
}
