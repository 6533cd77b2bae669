import type { Actor } from '@pacemark/domain/contract/fields';
import type { Directory, Person } from '@pacemark/domain/directory';
import type { Permission } from '@pacemark/domain/permissions';
import { invalid, notAllowed } from '@pacemark/domain/refusal';
import type { Db } from '../db/store.ts';
import type { Change } from './changes.ts';
import type { Services } from './services.ts';

/** One read, or one transaction. Use cases reach the database only through its `db`. */
export interface BaseContext {
  services: Services;
  db: Db;
  now: number;
  /** Published once the transaction has committed. */
  changes: Change[];
}

/** Someone who is signed in, and perhaps in no organisation. */
export interface AccountContext extends BaseContext {
  userId: string;
  tokenHash: string;
}

export interface OrgContext extends BaseContext {
  org: Directory;
  /** The date in the organisation's time zone. */
  today: string;
}

/** A member at work in their organisation. */
export interface Context extends OrgContext {
  viewer: Person;
}

/** Tells these people at once that something of theirs has changed. */
export function announceTo(ctx: BaseContext, userIds: readonly string[]): void {
  ctx.changes.push({ orgId: null, ids: [], audience: [], personal: userIds });
}

/** Tells the whole organisation that records which all may see have changed. */
export function announceToAll(ctx: OrgContext, ids: readonly string[] = []): void {
  ctx.changes.push({ orgId: ctx.org.id, ids, audience: 'all', personal: [] });
}

export function requirePermission(ctx: Context, permission: Permission, toDo: string): void {
  if (!ctx.org.has(ctx.viewer, permission)) {
    throw notAllowed(`Your roles do not allow you to ${toDo}.`);
  }
}

export function requireOwner(ctx: Context, toDo: string): void {
  if (ctx.viewer.id !== ctx.org.ownerId) {
    throw notAllowed(`Only the organisation’s owner can ${toDo}.`);
  }
}

/** The person whom a request names in `field`, who must not be deactivated. */
export function activePerson({ org }: OrgContext, id: string, field: string): Person {
  const person = org.person(id);
  if (!person.active) throw invalid(field, `${person.displayName} has been deactivated.`);
  return person;
}

export const nameOf = ({ org }: OrgContext, id: string) => org.person(id).displayName;

export function actorOf({ org }: OrgContext, id: string): Actor {
  const { displayName, avatarUrl } = org.person(id);
  return { id, displayName, avatarUrl };
}
