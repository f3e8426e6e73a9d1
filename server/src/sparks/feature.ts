import type { Feature } from '../platform/feature';

export function sparksFeature(): Feature {
  return { register: () => undefined };
}
