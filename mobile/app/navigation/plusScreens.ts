import { PlusScreen } from '../screens/PlusScreen';
import type { FeatureScreens } from './types';

export interface PlusParams {
  Plus: undefined;
}

export const plusScreens: FeatureScreens<PlusParams> = {
  Plus: { component: PlusScreen, link: 'plus' },
};
