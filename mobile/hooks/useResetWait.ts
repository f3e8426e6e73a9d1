import { SECOND_MS } from '@lvm/core';
import { t } from '../locales';
import { waitOf } from '../utils/dates';
import { useLimits } from './useMe';
import { useServerNow } from './useServerNow';

/** How long until the day's limits reset, in words that cannot pass for a time of day. */
export function useResetWait(): string {
  const ms = Date.parse(useLimits().resetsAt) - useServerNow(5 * SECOND_MS);
  const wait = waitOf(Math.max(1, ms));
  return t(wait.hours ? 'lounge.wait.long' : 'lounge.wait.short', wait);
}
