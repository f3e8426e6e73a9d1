import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface SparksParams {
  Sparks: undefined;
  Chat: { sparkId: string };
}

export const sparksScreens: FeatureScreens<SparksParams> = {
  Sparks: { component: BlankScreen, link: 'sparks' },
  Chat: { component: BlankScreen, link: 'sparks/:sparkId' },
};
