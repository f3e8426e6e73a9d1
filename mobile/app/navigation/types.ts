import type { PathConfig } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Gate } from '../../store/session';
import type { AccountParams } from './accountScreens';
import type { ClipsParams } from './clipsScreens';
import type { KnocksParams } from './knocksScreens';
import type { LiveParams } from './liveScreens';
import type { LoungeParams } from './loungeScreens';
import type { PartyParams } from './partyScreens';
import type { PlusParams } from './plusScreens';
import type { SafetyParams } from './safetyScreens';
import type { SparksParams } from './sparksScreens';
import type { TeamsParams } from './teamsScreens';

type AllParams = AccountParams &
  ClipsParams &
  KnocksParams &
  LiveParams &
  LoungeParams &
  PartyParams &
  PlusParams &
  SafetyParams &
  SparksParams &
  TeamsParams;

export type RootParams = { [Name in keyof AllParams]: AllParams[Name] };
export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootParams,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<RootParams>;

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its address on the web and in deep links. Without one it cannot be linked to. */
  link?: string | Pick<PathConfig<object>, 'path' | 'parse' | 'stringify'>;
  /** `member` unless given. */
  gate?: Gate;
  /** Dark in either mode. */
  dark?: boolean;
  /** Lies over the screen that opened it. */
  sheet?: boolean;
  /** Asks for the terms first, if they are not yet accepted. */
  needsTerms?: boolean;
  options?: NativeStackNavigationOptions;
}

export type FeatureScreens<Params> = {
  [Name in keyof Params & RouteName]: ScreenEntry<Name>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootParams {}
  }
}
