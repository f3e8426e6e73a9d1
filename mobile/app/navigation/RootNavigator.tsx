import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { DARK } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { useAppSelector } from '../../store/hooks';
import { selectGate } from '../../store/session';
import { ClipsMount } from '../mounts/ClipsMount';
import { KnocksMount } from '../mounts/KnocksMount';
import { LiveMount } from '../mounts/LiveMount';
import { SparksMount } from '../mounts/SparksMount';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { RouteFrame } from './RouteFrame';
import { ROUTE_NAMES, SCREENS } from './screens';
import type { RootParams, RouteName } from './types';

const Stack = createNativeStackNavigator<RootParams>();

function optionsOf(name: RouteName): NativeStackNavigationOptions {
  const { dark, sheet, options } = SCREENS[name];
  return {
    headerShown: false,
    ...(dark && { contentStyle: { backgroundColor: DARK.background } }),
    ...(sheet && { presentation: 'transparentModal', animation: 'fade' }),
    ...options,
  };
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const gate = useAppSelector(selectGate);
  const [ready, setReady] = useState(false);
  const lastGate = useRef(gate);

  useEffect(() => {
    if (lastGate.current === 'setup' && gate === 'member') {
      // The Lounge must reach the browser's history first, or Back has nowhere to go.
      setTimeout(() => navigationRef.navigate('Recorder', { first: true }));
    }
    lastGate.current = gate;
  }, [gate]);

  const base = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{
        ...base,
        colors: { ...base.colors, background: colors.background },
      }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        UNSTABLE_routeNamesChangeBehavior='lastUnhandled'
        screenLayout={({ route, children }) => (
          <RouteFrame entry={SCREENS[route.name]}>{children}</RouteFrame>
        )}
      >
        {ROUTE_NAMES.filter(
          name => (SCREENS[name].gate ?? 'member') === gate
        ).map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name].component}
            options={optionsOf(name)}
          />
        ))}
      </Stack.Navigator>
      {ready && gate === 'member' && (
        <>
          <ClipsMount />
          <SparksMount />
          <KnocksMount />
          <LiveMount />
        </>
      )}
    </NavigationContainer>
  );
}
