import type { Feature } from '../platform/feature';

export function teamsFeature(): Feature {
  return { register: () => undefined };
}
