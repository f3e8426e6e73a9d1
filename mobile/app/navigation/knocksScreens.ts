import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface KnocksParams {
  KnockRecorder: { sparkId: string };
  KnockWaiting: { sparkId: string; knockId: string };
  Knocks: undefined;
}

export const knocksScreens: FeatureScreens<KnocksParams> = {
  KnockRecorder: { component: BlankScreen, dark: true, needsTerms: true },
  KnockWaiting: { component: BlankScreen, dark: true },
  Knocks: { component: BlankScreen, link: 'knocks' },
};
