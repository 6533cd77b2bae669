import type { FeedVerb } from '@pacemark/domain/contract/feed';
import type { PlanEventKind } from '@pacemark/domain/contract/plans';
import type { TodoKind } from '@pacemark/domain/contract/todos';
import type { Team } from '@pacemark/domain/directory';
import type { Role, RoleMatrix } from '@pacemark/domain/permissions';
import type { PlanStatus } from '@pacemark/domain/plan-rules';
import type { Generated } from 'kysely';

// Instants are milliseconds since 1970. Amounts are in thousandths, weights in hundredths and
// progress in tenths.

export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Text that holds a `Value` as JSON. */
export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(json: Json<Value>) => JSON.parse(json) as Value;

type Decision = 'pending' | 'approved' | 'rejected';

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  avatarUrl: string | null;
  orgId: string | null;
  departmentId: string | null;
  roles: Json<Role[]>;
  active: Flag;
  pushToken: string | null;
  dailyDigest: Flag;
  dueSoonDays: number;
  createdAt: number;
}

export interface OrganisationRow {
  id: string;
  name: string;
  inviteCode: string;
  ownerId: string;
  timeZone: string;
  roleMatrix: Json<RoleMatrix>;
  /** Replaced whenever people, teams or roles change, so that every server reloads them. */
  directoryVersion: string;
  /** No plan closes and no score becomes final before this. */
  nextDueAt: number | null;
  createdAt: number;
}

export interface JoinRequestRow {
  id: string;
  orgId: string;
  userId: string;
  departmentId: string | null;
  status: Decision;
  reason: string | null;
  createdAt: number;
}

export interface PlanRow {
  id: string;
  orgId: string;
  title: string;
  searchTitle: string;
  description: string;
  ownerId: string;
  departmentId: string;
  startDate: string;
  endDate: string;
  status: PlanStatus;
  visibility: 'all' | 'partial';
  visibleDeptIds: Json<string[]>;
  visibleUserIds: Json<string[]>;
  progress: number;
  createdBy: string;
  updatedAt: number;
  submittedBy: string | null;
  approvedBy: string | null;
  approvedAt: number | null;
  rejectedBy: string | null;
  rejectionReason: string | null;
  /** 00:00 after the end date; set on approval. */
  closesAt: number | null;
  closedAt: number | null;
  /** The later of the day it began running and the day of its last report. */
  quietSince: string | null;
  /** This and the next two are kept up to date by `plans/routing.ts`. */
  approverId: string;
  scorerId: string;
  /** When 0, `planAudience` lists who sees it. */
  isPublic: Flag;
  pendingReports: number;
  commentCount: number;
}

export interface PlanIndicatorRow {
  id: string;
  planId: string;
  position: number;
  libraryId: string | null;
  name: string;
  unit: string;
  target: number;
  weight: number;
  completed: number;
  pending: number;
  approvedBatches: number;
}

export interface ReportRow {
  id: string;
  planId: string;
  planIndicatorId: string;
  reporterId: string;
  amount: number;
  note: string;
  status: Decision;
  reviewerId: string | null;
  reason: string | null;
  createdAt: number;
  /** Its first decision; a take-back leaves this as it was. */
  decidedAt: number | null;
}

/** Append-only. `ownerId`, `status` and `progress` are the plan's just after the event. */
export interface PlanEventRow {
  planId: string;
  at: number;
  kind: PlanEventKind;
  actorId: string | null;
  ownerId: string;
  reportId: string | null;
  reason: string | null;
  selfApproved: Flag;
  status: PlanStatus;
  progress: number;
}

export interface ScoreRow {
  id: string;
  orgId: string;
  planId: string;
  memberId: string;
  leaderId: string;
  value: number;
  comment: string;
  reply: string | null;
  status: 'draft' | 'sent' | 'final';
  finalAt: number | null;
}

export interface HandoverRow {
  id: string;
  orgId: string;
  kind: 'team' | 'plan';
  targetId: string;
  /** The owner or leader when it was offered. */
  holderId: string;
  fromUserId: string;
  toUserId: string;
  status: 'pending' | 'accepted' | 'declined';
  reason: string | null;
  createdAt: number;
}

export interface TodoRow {
  id: string;
  orgId: string;
  assigneeId: string;
  kind: TodoKind;
  refId: string;
  planId: string | null;
  done: Flag;
  createdAt: number;
}

export interface FeedEventRow {
  id: string;
  orgId: string;
  actorId: string;
  verb: FeedVerb;
  planId: string;
  /** The report, comment or liked thing. */
  subjectId: string | null;
  createdAt: number;
}

export interface Tables {
  users: UserRow;
  organisations: OrganisationRow;
  departments: Team & { orgId: string };
  signInCodes: {
    id: string;
    email: string;
    clientAddress: string;
    codeHash: string;
    triesLeft: number;
    createdAt: number;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: number };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    answer: Json<unknown>;
    createdAt: number;
  };
  joinRequests: JoinRequestRow;
  plans: PlanRow;
  planAudience: { planId: string; principalId: string };
  planIndicators: PlanIndicatorRow;
  reports: ReportRow;
  planEvents: PlanEventRow & { seq: Generated<number> };
  /** This and the next say which approved plans have changed; see `plans/revisions.ts`. */
  teamRevisions: { teamId: string; revision: number };
  planRevisions: { planId: string; teamId: string; revision: number };
  scores: ScoreRow;
  handovers: HandoverRow;
  todos: TodoRow;
  feedEvents: FeedEventRow;
  likes: { targetId: string; userId: string; planId: string };
  comments: { id: string; planId: string; authorId: string; text: string; createdAt: number };
  attachments: {
    id: string;
    orgId: string;
    uploadedBy: string;
    ownerRef: string | null;
    planId: string | null;
    name: string;
    mime: string;
    sizeBytes: number;
    createdAt: number;
  };
  libraryIndicators: {
    id: string;
    orgId: string;
    name: string;
    searchName: string;
    searchText: string;
    unit: string;
    category: string;
    defaultTarget: number;
    description: string;
    archived: Flag;
  };
  planTemplates: {
    id: string;
    orgId: string;
    name: string;
    indicatorIds: Json<string[]>;
    createdBy: string;
  };
  meetings: {
    id: string;
    orgId: string;
    title: string;
    date: number;
    minutes: string;
    createdBy: string;
  };
  meetingAttendees: {
    meetingId: string;
    userId: string;
    position: number;
    confirmedAt: number | null;
  };
}
