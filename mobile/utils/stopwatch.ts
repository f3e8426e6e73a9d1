/** Adds up the time for which it has run. */
export class Stopwatch {
  private banked = 0;
  private since: number | null = null;

  get elapsedMs(): number {
    const running = this.since === null ? 0 : performance.now() - this.since;
    return this.banked + running;
  }

  start(): void {
    this.since ??= performance.now();
  }

  stop(): void {
    this.banked = this.elapsedMs;
    this.since = null;
  }
}
