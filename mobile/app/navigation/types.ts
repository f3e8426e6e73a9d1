import type { CodeRequest, Person, Untapped } from '@lvm/core';
import type { PathConfig } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ReportContext } from '../../hooks/useReport';
import type { Gate } from '../../store/session';
import type { DateParts } from '../../utils/birthDate';

// A type, since the navigator wants an index signature, which an interface lacks.
export type RootParams = {
  Lounge: { share?: string } | undefined;
  Welcome: undefined;
  /** `typed` carries a birth date past a code that expired. */
  Code: { request: CodeRequest; localCode?: string; typed?: DateParts };
  BirthDate: { request: CodeRequest; code: string; typed?: DateParts };
  Starting: undefined;
  ProfileSetup: undefined;
  Profile: undefined;
  Terms: undefined;
  /** `first` is set during profile setup, where the clip may be skipped. */
  Recorder: { first?: boolean } | undefined;
  KnockRecorder: { sparkId: string };
  KnockWaiting: { knockId: string };
  /** `knockId` starts that Knock playing. */
  Knocks: { knockId?: string } | undefined;
  /** `live`: whether the member's own tap allows camera and microphone. */
  Room: { roomId: string; live: boolean; untapped?: Untapped };
  Party: undefined;
  Plus: undefined;
  Report: ReportContext & { people: Person[] };
  Settings: undefined;
  Blocked: undefined;
  RecentlyMet: undefined;
  Suspended: undefined;
  Moderation: undefined;
  Sparks: undefined;
  Chat: { sparkId: string };
  Team: undefined;
};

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

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootParams {}
  }
}
