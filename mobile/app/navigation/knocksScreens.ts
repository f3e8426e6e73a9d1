import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface KnocksParams {
  KnockRecorder: { sparkId: string };
  KnockWaiting: { knockId: string };
  /** `knockId` starts that Knock playing. */
  Knocks: { knockId?: string } | undefined;
}

export const knocksScreens: FeatureScreens<KnocksParams> = {
  KnockRecorder: { component: BlankScreen, dark: true, needsTerms: true },
  KnockWaiting: { component: BlankScreen, dark: true },
  Knocks: { component: BlankScreen, link: 'knocks' },
};
