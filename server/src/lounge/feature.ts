import type { Feature } from '../platform/feature';

export function loungeFeature(): Feature {
  return { register: () => undefined };
}
