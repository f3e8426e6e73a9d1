import type { Feature } from '../platform/feature';

/** What an operator or a test may plug in. */
export type PlusParts = object;

export function plusFeature(_parts: PlusParts): Feature {
  return { register: () => undefined };
}
