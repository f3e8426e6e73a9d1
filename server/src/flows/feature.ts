import type { Feature } from '../platform/feature';

export function flowsFeature(): Feature {
  return { register: () => undefined };
}
