import { sql, type Kysely } from 'kysely';
import type { DialectName } from '../store.ts';
import { columnTypes } from './column-types.ts';

function statements(dialect: DialectName): string[] {
  const { id, sequence } = columnTypes[dialect];
  const planId = `"planId" ${id} not null references plans on delete cascade`;
  return [
    `create table users (
      id ${id} primary key, email text not null unique, "displayName" text not null,
      "avatarUrl" text, "orgId" ${id}, "departmentId" ${id}, roles text not null,
      active integer not null, "pushToken" text, "dailyDigest" integer not null,
      "dueSoonDays" integer not null, "createdAt" bigint not null)`,
    `create index users_by_org on users ("orgId")`,

    `create table organisations (
      id ${id} primary key, name text not null, "inviteCode" text not null unique,
      "ownerId" ${id} not null references users, "timeZone" text not null,
      "roleMatrix" text not null, "directoryVersion" text not null, "nextDueAt" bigint,
      "createdAt" bigint not null)`,

    `create table departments (
      id ${id} primary key, "orgId" ${id} not null references organisations, name text not null,
      "parentId" ${id} references departments, kind text not null,
      "leaderId" ${id} not null references users)`,
    `create index departments_by_org on departments ("orgId")`,

    `create table "signInCodes" (
      id ${id} primary key, email text not null, "clientAddress" text not null,
      "codeHash" text not null, "triesLeft" integer not null, "createdAt" bigint not null)`,
    `create index codes_by_email on "signInCodes" (email, "createdAt")`,
    `create index codes_by_client on "signInCodes" ("clientAddress", "createdAt")`,

    `create table sessions (
      "tokenHash" ${id} primary key, "userId" ${id} not null references users,
      "lastUsedAt" bigint not null)`,
    `create index sessions_by_user on sessions ("userId")`,

    `create table "idempotencyKeys" (
      "userId" ${id} not null, key ${id} not null, fingerprint text not null,
      answer text not null, "createdAt" bigint not null, primary key ("userId", key))`,
    `create index keys_by_age on "idempotencyKeys" ("createdAt")`,

    `create table "joinRequests" (
      id ${id} primary key, "orgId" ${id} not null references organisations,
      "userId" ${id} not null references users,
      "departmentId" ${id} references departments on delete set null,
      status text not null, reason text, "createdAt" bigint not null)`,
    `create index requests_by_user on "joinRequests" ("userId", id)`,
    `create index requests_pending on "joinRequests" ("orgId") where status = 'pending'`,

    `create table plans (
      id ${id} primary key, "orgId" ${id} not null, title text not null,
      "searchTitle" text not null, description text not null,
      "ownerId" ${id} not null references users,
      "departmentId" ${id} not null references departments,
      "startDate" ${id} not null, "endDate" ${id} not null, status text not null,
      visibility text not null, "visibleDeptIds" text not null, "visibleUserIds" text not null,
      progress integer not null, "createdBy" ${id} not null, "updatedAt" bigint not null,
      "submittedBy" ${id}, "approvedBy" ${id}, "approvedAt" bigint, "rejectedBy" ${id},
      "rejectionReason" text, "closesAt" bigint, "closedAt" bigint, "quietSince" text,
      "approverId" ${id} not null, "scorerId" ${id} not null, "isPublic" integer not null,
      "pendingReports" integer not null, "commentCount" integer not null)`,
    `create index plans_by_org on plans ("orgId", id)`,
    `create index plans_by_owner on plans ("ownerId", id)`,
    `create index plans_by_team on plans ("departmentId", id)`,
    `create index plans_to_close on plans ("orgId", "closesAt") where status = 'active'`,
    `create index plans_to_score on plans ("scorerId", id) where status = 'closed'`,

    `create table "planAudience" (
      ${planId}, "principalId" ${id} not null, primary key ("planId", "principalId"))`,
    `create index audience_by_principal on "planAudience" ("principalId", "planId")`,

    `create table "planIndicators" (
      id ${id} primary key, ${planId}, position integer not null, "libraryId" ${id},
      name text not null, unit text not null, target bigint not null, weight integer not null,
      completed bigint not null, pending bigint not null, "approvedBatches" integer not null)`,
    `create index indicators_by_plan on "planIndicators" ("planId", position)`,

    `create table reports (
      id ${id} primary key, "planId" ${id} not null references plans,
      "planIndicatorId" ${id} not null, "reporterId" ${id} not null, amount bigint not null,
      note text not null, status text not null, "reviewerId" ${id}, reason text,
      "createdAt" bigint not null, "decidedAt" bigint)`,
    `create index reports_by_plan on reports ("planId", id)`,

    // No foreign key: the history outlives even a deleted draft.
    `create table "planEvents" (
      seq ${sequence}, "planId" ${id} not null, at bigint not null, kind text not null,
      "actorId" ${id}, "ownerId" ${id} not null, "reportId" ${id}, reason text,
      "selfApproved" integer not null, status text not null, progress integer not null)`,
    `create index events_by_plan on "planEvents" ("planId", seq)`,
    ...appendOnly[dialect],

    `create table scores (
      id ${id} primary key, "orgId" ${id} not null, "planId" ${id} not null unique references plans,
      "memberId" ${id} not null, "leaderId" ${id} not null, value integer not null,
      comment text not null, reply text, status text not null, "finalAt" bigint)`,
    `create index scores_by_member on scores ("memberId", id)`,
    `create index scores_to_finalise on scores ("orgId", "finalAt") where status = 'sent'`,

    `create table handovers (
      id ${id} primary key, "orgId" ${id} not null, kind text not null, "targetId" ${id} not null,
      "holderId" ${id} not null, "fromUserId" ${id} not null, "toUserId" ${id} not null,
      status text not null, reason text, "createdAt" bigint not null)`,
    `create unique index handovers_pending on handovers ("targetId") where status = 'pending'`,

    `create table todos (
      id ${id} primary key, "orgId" ${id} not null, "assigneeId" ${id} not null,
      kind ${id} not null, "refId" ${id} not null, "planId" ${id}, done integer not null,
      "createdAt" bigint not null)`,
    `create index todos_by_assignee on todos ("assigneeId", kind, id) where done = 0`,
    `create index todos_by_ref on todos ("refId") where done = 0`,
    `create index todos_by_plan on todos ("planId") where done = 0`,

    `create table "feedEvents" (
      id ${id} primary key, "orgId" ${id} not null, "actorId" ${id} not null, verb text not null,
      ${planId}, "subjectId" ${id}, "createdAt" bigint not null)`,
    `create index feed_by_org on "feedEvents" ("orgId", id)`,
    `create index feed_by_plan on "feedEvents" ("planId")`,

    `create table likes (
      "targetId" ${id} not null, "userId" ${id} not null, ${planId},
      primary key ("targetId", "userId"))`,
    `create index likes_by_plan on likes ("planId")`,

    `create table comments (
      id ${id} primary key, ${planId}, "authorId" ${id} not null, text text not null,
      "createdAt" bigint not null)`,
    `create index comments_by_plan on comments ("planId", id)`,

    `create table attachments (
      id ${id} primary key, "orgId" ${id} not null, "uploadedBy" ${id} not null,
      "ownerRef" ${id}, "planId" ${id} references plans on delete set null, name text not null,
      mime text not null, "sizeBytes" integer not null, "createdAt" bigint not null)`,
    `create index attachments_by_owner on attachments ("ownerRef", id)`,
    `create index attachments_by_plan on attachments ("planId", id)`,

    `create table "libraryIndicators" (
      id ${id} primary key, "orgId" ${id} not null, name text not null,
      "searchName" ${id} not null, "searchText" text not null, unit text not null,
      category text not null, "defaultTarget" bigint not null, description text not null,
      archived integer not null)`,
    `create index library_by_name on "libraryIndicators" ("orgId", "searchName", id)`,

    `create table "planTemplates" (
      id ${id} primary key, "orgId" ${id} not null, name text not null,
      "indicatorIds" text not null, "createdBy" ${id} not null)`,
    `create index templates_by_org on "planTemplates" ("orgId", id)`,

    `create table meetings (
      id ${id} primary key, "orgId" ${id} not null, title text not null, date bigint not null,
      minutes text not null, "createdBy" ${id} not null)`,
    `create index meetings_by_creator on meetings ("createdBy")`,
    `create table "meetingAttendees" (
      "meetingId" ${id} not null references meetings on delete cascade, "userId" ${id} not null,
      position integer not null, "confirmedAt" bigint, primary key ("meetingId", "userId"))`,
    `create index attendees_by_user on "meetingAttendees" ("userId")`,
  ];
}

const appendOnly: Record<DialectName, string[]> = {
  sqlite: ['update', 'delete'].map(
    (change) => `create trigger events_no_${change} before ${change} on "planEvents"
      begin select raise(abort, 'The history is append-only'); end`,
  ),
  postgres: [
    `create function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'The history is append-only'; end $$`,
    `create trigger events_append_only before update or delete on "planEvents"
      for each row execute function refuse_change()`,
  ],
};

export async function createCore(db: Kysely<unknown>, dialect: DialectName): Promise<void> {
  for (const statement of statements(dialect)) await sql.raw(statement).execute(db);
}
