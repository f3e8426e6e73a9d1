import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(changed: () => void): () => void {
  const watch = AppState.addEventListener('change', changed);
  return () => watch.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export function useForeground(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background'
  );
}
