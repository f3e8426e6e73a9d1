import { BirthDateScreen } from '../screens/BirthDateScreen';
import { BlockedScreen } from '../screens/BlockedScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CodeScreen } from '../screens/CodeScreen';
import { KnockRecorderScreen } from '../screens/KnockRecorderScreen';
import { KnockWaitingScreen } from '../screens/KnockWaitingScreen';
import { KnocksScreen } from '../screens/KnocksScreen';
import { LoungeScreen } from '../screens/LoungeScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { PartyScreen } from '../screens/PartyScreen';
import { PlusScreen } from '../screens/PlusScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { RecentlyMetScreen } from '../screens/RecentlyMetScreen';
import { RecorderScreen } from '../screens/RecorderScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { RoomScreen } from '../screens/RoomScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SparksScreen } from '../screens/SparksScreen';
import { StartingScreen } from '../screens/StartingScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { RouteName, ScreenEntry } from './types';

// The first screen of each gate is where that gate opens.
const ENTRIES: { [Name in RouteName]: ScreenEntry<Name> } = {
  Lounge: { component: LoungeScreen, link: '', dark: true },
  Welcome: { component: WelcomeScreen, gate: 'signedOut' },
  Code: { component: CodeScreen, gate: 'signedOut' },
  BirthDate: { component: BirthDateScreen, gate: 'signedOut' },
  Starting: { component: StartingScreen, gate: 'loading' },
  ProfileSetup: { component: ProfileSetupScreen, gate: 'setup' },
  Profile: { component: ProfileScreen, link: 'profile' },
  Terms: { component: TermsScreen, link: 'terms' },
  Recorder: {
    component: RecorderScreen,
    link: 'record',
    dark: true,
    needsTerms: true,
  },
  KnockRecorder: {
    component: KnockRecorderScreen,
    dark: true,
    needsTerms: true,
  },
  KnockWaiting: { component: KnockWaitingScreen, dark: true },
  Knocks: { component: KnocksScreen, link: 'knocks' },
  // A link or a reload is no tap, so it never turns the camera on.
  Room: {
    component: RoomScreen,
    link: { path: 'rooms/:roomId', parse: { live: () => false } },
    dark: true,
    options: { gestureEnabled: false },
  },
  Party: { component: PartyScreen, link: 'party', needsTerms: true },
  Plus: { component: PlusScreen, link: 'plus' },
  Report: { component: ReportScreen, sheet: true },
  Settings: { component: SettingsScreen, link: 'settings' },
  Blocked: { component: BlockedScreen, link: 'blocked' },
  RecentlyMet: { component: RecentlyMetScreen, link: 'recently-met' },
  Suspended: { component: SuspendedScreen, gate: 'suspended' },
  Moderation: { component: ModerationScreen, link: 'moderation' },
  Sparks: { component: SparksScreen, link: 'sparks' },
  Chat: { component: ChatScreen, link: 'sparks/:sparkId' },
  Team: { component: TeamScreen, link: 'team' },
};

export const SCREENS = ENTRIES as Record<RouteName, ScreenEntry<RouteName>>;
export const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];
