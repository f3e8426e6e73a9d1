import type { CodeRequest } from '@lvm/core';
import type { DateParts } from '../../utils/birthDate';
import { BirthDateScreen } from '../screens/BirthDateScreen';
import { CodeScreen } from '../screens/CodeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { StartingScreen } from '../screens/StartingScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { FeatureScreens } from './types';

export interface AccountParams {
  Welcome: undefined;
  /** `typed` carries a birth date past a code that expired. */
  Code: { request: CodeRequest; localCode?: string; typed?: DateParts };
  BirthDate: { request: CodeRequest; code: string; typed?: DateParts };
  Starting: undefined;
  ProfileSetup: undefined;
  Profile: undefined;
  Terms: undefined;
}

export const accountScreens: FeatureScreens<AccountParams> = {
  Welcome: { component: WelcomeScreen, gate: 'signedOut' },
  Code: { component: CodeScreen, gate: 'signedOut' },
  BirthDate: { component: BirthDateScreen, gate: 'signedOut' },
  Starting: { component: StartingScreen, gate: 'loading' },
  ProfileSetup: { component: ProfileSetupScreen, gate: 'setup' },
  Profile: { component: ProfileScreen, link: 'profile' },
  Terms: { component: TermsScreen, link: 'terms' },
};
