import type { Feature } from '../platform/feature';

export function knocksFeature(): Feature {
  return { register: () => undefined };
}
