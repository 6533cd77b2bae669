import type { Change } from '../core/changes.ts';

/** Passes changes on at once. Those that come during the pause after it go together, at its end. */
export class Rounds {
  private readonly tell: (changes: Change[]) => number;
  private waiting: Change[] = [];
  private pause: NodeJS.Timeout | null = null;

  /** `tell` answers with the milliseconds to pause for. */
  constructor(tell: (changes: Change[]) => number) {
    this.tell = tell;
  }

  get isPausing(): boolean {
    return this.pause !== null;
  }

  add(changes: readonly Change[]): void {
    for (const change of changes) this.waiting.push(change);
    if (!this.pause) this.run();
  }

  stop(): void {
    if (this.pause) clearTimeout(this.pause);
  }

  private run(): void {
    const changes = this.waiting.splice(0);
    this.pause =
      changes.length > 0 ? setTimeout(() => this.run(), this.tell(changes)).unref() : null;
  }
}
