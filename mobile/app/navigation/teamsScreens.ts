import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface TeamsParams {
  Team: undefined;
}

export const teamsScreens: FeatureScreens<TeamsParams> = {
  Team: { component: BlankScreen, link: 'team' },
};
