import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';
import { TermsView } from '../components/account/TermsView';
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
  const navigation = useNavigation();
  const focused = useIsFocused();
  const askTerms = useAppSelector(
    state => entry.needsTerms && selectMe(state)?.termsAccepted === false
  );
  const dark = entry.dark && !askTerms;
  const screen = askTerms ? (
    <TermsView onDecline={navigation.goBack} />
  ) : (
    children
  );
  return (
    <>
      {focused && <StatusBar style={dark || entry.sheet ? 'light' : 'auto'} />}
      {dark ? <AlwaysDark>{screen}</AlwaysDark> : screen}
    </>
  );
}
