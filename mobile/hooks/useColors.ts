import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DARK, LIGHT, type Palette } from '../constants/theme';

export const ForcedDark = createContext(false);

// Kept here, since a browser that is asked during a change never announces it.
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => (scheme = colorScheme));

function onSchemeChange(notify: () => void): () => void {
  const subscription = Appearance.addChangeListener(notify);
  return () => subscription.remove();
}

export function useColors(): Palette {
  const dark = useSyncExternalStore(onSchemeChange, () => scheme === 'dark');
  return useContext(ForcedDark) || dark ? DARK : LIGHT;
}
