import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '../constants/theme';

export const ForcedDark = createContext(false);

export function useColors(): Palette {
  const scheme = useColorScheme();
  return useContext(ForcedDark) || scheme === 'dark' ? DARK : LIGHT;
}
