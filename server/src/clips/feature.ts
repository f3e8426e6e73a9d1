import type { Feature } from '../platform/feature';

/** What an operator or a test may plug in. */
export type ClipsParts = object;

export function clipsFeature(_parts: ClipsParts): Feature {
  return { register: () => undefined };
}
