import { KnockRecorderScreen } from '../screens/KnockRecorderScreen';
import { KnocksScreen } from '../screens/KnocksScreen';
import { KnockWaitingScreen } from '../screens/KnockWaitingScreen';
import type { FeatureScreens } from './types';

export interface KnocksParams {
  KnockRecorder: { sparkId: string };
  KnockWaiting: { knockId: string };
  /** `knockId` starts that Knock playing. */
  Knocks: { knockId?: string } | undefined;
}

export const knocksScreens: FeatureScreens<KnocksParams> = {
  KnockRecorder: {
    component: KnockRecorderScreen,
    dark: true,
    needsTerms: true,
  },
  KnockWaiting: { component: KnockWaitingScreen, dark: true },
  Knocks: { component: KnocksScreen, link: 'knocks' },
};
