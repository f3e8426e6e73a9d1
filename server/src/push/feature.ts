import type { Feature } from '../platform/feature';

/** What an operator or a test may plug in. */
export type PushParts = object;

export function pushFeature(_parts: PushParts): Feature {
  return { register: () => undefined };
}
