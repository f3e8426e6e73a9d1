/** The server's only source of time. Local mode can set it; it runs on from there. */
export class Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  set(now: Date): void {
    this.#offsetMs = now.getTime() - Date.now();
  }
}

export function after(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}
