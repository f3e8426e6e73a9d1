import type { Feature } from '../platform/feature';

export function partyFeature(): Feature {
  return { register: () => undefined };
}
