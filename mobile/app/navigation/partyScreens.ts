import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface PartyParams {
  Party: undefined;
}

export const partyScreens: FeatureScreens<PartyParams> = {
  Party: { component: BlankScreen, link: 'party' },
};
