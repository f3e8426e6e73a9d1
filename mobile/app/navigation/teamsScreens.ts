import { TeamScreen } from '../screens/TeamScreen';
import type { FeatureScreens } from './types';

export interface TeamsParams {
  Team: undefined;
}

export const teamsScreens: FeatureScreens<TeamsParams> = {
  Team: { component: TeamScreen, link: 'team' },
};
