import type { Feature } from '../platform/feature';

export function samplesFeature(): Feature {
  return { register: () => undefined };
}
