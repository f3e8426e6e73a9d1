import type { Feature } from '../platform/feature';

export function liveFeature(): Feature {
  return { register: () => undefined };
}
