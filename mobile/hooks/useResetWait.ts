import { SECOND_MS } from '@lvm/core';
import { hoursAndMinutes } from '../utils/knocks';
import { useLimits } from './useMe';
import { useServerNow } from './useServerNow';

/** `hh:mm` until the day's limits reset. */
export function useResetWait(): string {
  const now = useServerNow(5 * SECOND_MS);
  return hoursAndMinutes(Math.max(0, Date.parse(useLimits().resetsAt) - now));
}
