import type { Me, Person } from '@lvm/core';

export type Face = Pick<Person, 'id' | 'displayName' | 'posterUrl'>;

/** The member as others see them. A removed clip has no poster to serve. */
export function asPerson({ id, displayName, clip }: Me): Face {
  const posterUrl = clip?.status === 'removed' ? undefined : clip?.posterUrl;
  return { id, displayName, posterUrl };
}
