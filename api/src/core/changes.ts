import { EventEmitter } from 'node:events';
import type { Audience } from '@pacemark/domain/audience';

/** Something that a committed transaction changed, and who may be told. */
export interface Change {
  orgId: string | null;
  /** The records that changed. Only the audience is told them. */
  ids: readonly string[];
  audience: Audience;
  /** People whose own plans, to-dos or membership it concerns. They are told first. */
  personal: readonly string[];
  /** The team whose figures it changes. */
  teamId?: string;
  /** Hashes of tokens that are no longer good. */
  endedSessions?: readonly string[];
}

interface ChangeEvents {
  /** This server has committed them. */
  committed: [changes: readonly Change[]];
  /** Another server has. */
  relayed: [changes: readonly Change[]];
  /** Some of another server's may not have arrived. */
  missed: [];
}

export class ChangeBus extends EventEmitter<ChangeEvents> {}
