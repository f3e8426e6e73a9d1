import { LoungeScreen } from '../screens/LoungeScreen';
import type { FeatureScreens } from './types';

export interface LoungeParams {
  Lounge: { share?: string } | undefined;
}

export const loungeScreens: FeatureScreens<LoungeParams> = {
  Lounge: { component: LoungeScreen, link: '', dark: true },
};
