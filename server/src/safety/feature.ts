import type { Feature } from '../platform/feature';

export function safetyFeature(): Feature {
  return { register: () => undefined };
}
