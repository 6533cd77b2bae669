/** How a client follows a live message's `withinMs`: one round of reads, at a random moment. */
export class CatchUp {
  private readonly read: () => void;
  private planned: { timer: ReturnType<typeof setTimeout>; at: number } | null = null;

  constructor(read: () => void) {
    this.read = read;
  }

  within(ms: number): void {
    if (this.planned && this.planned.at <= Date.now() + ms) return;
    this.cancel();
    const waitMs = Math.random() * ms;
    const timer = setTimeout(() => {
      this.planned = null;
      this.read();
    }, waitMs);
    this.planned = { timer, at: Date.now() + waitMs };
  }

  cancel(): void {
    clearTimeout(this.planned?.timer);
    this.planned = null;
  }
}
