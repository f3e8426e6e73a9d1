let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function setServerNow(now: string): void {
  offsetMs = Date.parse(now) - Date.now();
  listeners.forEach(listener => listener());
}

export function onClockSet(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
