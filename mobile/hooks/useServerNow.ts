import { useEffect, useState } from 'react';
import { onClockSet, serverNow } from '../services/serverClock';

/** The server's time in epoch milliseconds, renewed every `tickMs`. */
export function useServerNow(tickMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, tickMs);
    const stopListening = onClockSet(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [tickMs]);
  return now;
}
