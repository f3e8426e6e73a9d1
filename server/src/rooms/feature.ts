import type { Feature } from '../platform/feature';

export function roomsFeature(): Feature {
  return { register: () => undefined };
}
