import { useEffect, useEffectEvent } from 'react';
import type { LoungeKeys } from './useLoungeKeys';

const SKIP_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown'];

export function useLoungeKeys(enabled: boolean, keys: LoungeKeys): void {
  const pressed = useEffectEvent((event: KeyboardEvent) => {
    // A key held down would spend the day's views in two seconds.
    if (event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    if (SKIP_KEYS.includes(event.key)) keys.skip();
    else if (event.key === ' ' && event.target === document.body) {
      keys.togglePause();
    }
  });

  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => pressed(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [enabled]);
}
