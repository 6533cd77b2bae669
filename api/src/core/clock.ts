export class Clock {
  /** Set only by the stand-in and the sample generator. */
  heldAt: number | null = null;

  now(): number {
    return this.heldAt ?? Date.now();
  }
}
