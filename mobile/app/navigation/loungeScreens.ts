import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface LoungeParams {
  Lounge: { share?: string } | undefined;
}

export const loungeScreens: FeatureScreens<LoungeParams> = {
  Lounge: { component: BlankScreen, link: '', dark: true },
};
