import type { Audience } from '@pacemark/domain/audience';

/** Something that a committed transaction changed, and who may be told. */
export interface Change {
  orgId: string | null;
  /** The records that changed. Only the audience is told them. */
  ids: readonly string[];
  audience: Audience;
  /** People whose own plans, to-dos or membership it concerns. They are told first. */
  personal: readonly string[];
  /** Hashes of tokens that are no longer good. */
  endedSessions?: readonly string[];
}

export type ChangeListener = (changes: readonly Change[]) => void;

export class ChangeBus {
  private readonly listeners = new Set<ChangeListener>();

  publish(changes: readonly Change[]): void {
    for (const listener of this.listeners) listener(changes);
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
