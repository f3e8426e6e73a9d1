import { RecorderScreen } from '../screens/RecorderScreen';
import type { FeatureScreens } from './types';

export interface ClipsParams {
  /** `first` is set during profile setup, where the clip may be skipped. */
  Recorder: { first?: boolean } | undefined;
}

export const clipsScreens: FeatureScreens<ClipsParams> = {
  Recorder: {
    component: RecorderScreen,
    link: 'record',
    dark: true,
    needsTerms: true,
  },
};
