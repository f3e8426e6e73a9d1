import type { Feature } from '../platform/feature';
import { transact } from '../platform/transact';
import { sampleAnswers } from './answers';
import { addSamples, removeSamples } from './seed';

export function samplesFeature(): Feature {
  return {
    hooks: sampleAnswers,
    async register({ platform }) {
      const { local, SAMPLE_MEMBERS } = platform.config;
      if (!local) return;
      await transact(platform, [], SAMPLE_MEMBERS ? addSamples : removeSamples);
    },
  };
}
