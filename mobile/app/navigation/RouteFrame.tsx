import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { AlwaysDark } from '../components/AlwaysDark';
import type { RouteName, ScreenEntry } from './types';

interface RouteFrameProps {
  entry: ScreenEntry<RouteName>;
}

/** What a screen's entry asks for around it. */
export function RouteFrame({
  entry,
  children,
}: PropsWithChildren<RouteFrameProps>): ReactElement {
  const focused = useIsFocused();
  return (
    <>
      {focused && (
        <StatusBar style={entry.dark || entry.sheet ? 'light' : 'auto'} />
      )}
      {entry.dark ? <AlwaysDark>{children}</AlwaysDark> : children}
    </>
  );
}
