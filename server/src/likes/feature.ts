import type { Feature } from '../platform/feature';

export function likesFeature(): Feature {
  return { register: () => undefined };
}
