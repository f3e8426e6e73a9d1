import type { Limits, Me } from '@lvm/core';
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectLimits, selectMe } from '../store/session';

/** A screen can render once more after sign-out, so the last value is kept for it. */
function useSignedInValue<Value>(value: Value | null | undefined): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error('This screen needs a signed-in member');
  return known;
}

export function useMe(): Me {
  return useSignedInValue(useAppSelector(selectMe));
}

/** The server's limits, less the views and Likes that wait in the queue. */
export function useLimits(): Limits {
  return useSignedInValue(useAppSelector(selectLimits));
}
