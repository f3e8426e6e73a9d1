import type { Feature } from '../platform/feature';
import { transact } from '../platform/transact';
import { sampleAnswers } from './answers';
import { acceptKnocks } from './knocks';
import { addSamples, removeSamples } from './seed';

export function samplesFeature(): Feature {
  return {
    hooks: sampleAnswers,
    async register({ platform }) {
      const { local, SAMPLE_MEMBERS } = platform.config;
      if (!local) return;
      await transact(platform, [], SAMPLE_MEMBERS ? addSamples : removeSamples);
    },
    async sweep(platform) {
      if (platform.config.SAMPLE_MEMBERS) await acceptKnocks(platform);
    },
  };
}
