import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface PlusParams {
  Plus: undefined;
}

export const plusScreens: FeatureScreens<PlusParams> = {
  Plus: { component: BlankScreen, link: 'plus' },
};
