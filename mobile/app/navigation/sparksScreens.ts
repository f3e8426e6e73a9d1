import { ChatScreen } from '../screens/ChatScreen';
import { SparksScreen } from '../screens/SparksScreen';
import type { FeatureScreens } from './types';

export interface SparksParams {
  Sparks: undefined;
  Chat: { sparkId: string };
}

export const sparksScreens: FeatureScreens<SparksParams> = {
  Sparks: { component: SparksScreen, link: 'sparks' },
  Chat: { component: ChatScreen, link: 'sparks/:sparkId' },
};
