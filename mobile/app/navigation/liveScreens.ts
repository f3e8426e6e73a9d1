import { RoomScreen } from '../screens/RoomScreen';
import type { FeatureScreens } from './types';

export interface LiveParams {
  /** `live`: whether the member's own tap allows camera and microphone. */
  Room: { roomId: string; live: boolean };
}

export const liveScreens: FeatureScreens<LiveParams> = {
  // A link or a reload is no tap, so it never turns the camera on.
  Room: {
    component: RoomScreen,
    link: { path: 'rooms/:roomId', parse: { live: () => false } },
    dark: true,
    options: { gestureEnabled: false },
  },
};
