import { PartyScreen } from '../screens/PartyScreen';
import type { FeatureScreens } from './types';

export interface PartyParams {
  Party: undefined;
}

export const partyScreens: FeatureScreens<PartyParams> = {
  Party: { component: PartyScreen, link: 'party' },
};
