import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface AccountParams {
  Welcome: undefined;
  Starting: undefined;
  ProfileSetup: undefined;
  Profile: undefined;
  Terms: undefined;
}

export const accountScreens: FeatureScreens<AccountParams> = {
  Welcome: { component: BlankScreen, gate: 'signedOut' },
  Starting: { component: BlankScreen, gate: 'loading' },
  ProfileSetup: { component: BlankScreen, gate: 'setup' },
  Profile: { component: BlankScreen, link: 'profile' },
  Terms: { component: BlankScreen, link: 'terms' },
};
