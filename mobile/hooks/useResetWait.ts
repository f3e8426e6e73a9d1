import { MINUTE_MS, SECOND_MS } from '@lvm/core';
import { t } from '../locales';
import { useLimits } from './useMe';
import { useServerNow } from './useServerNow';

/** How long until the day's limits reset, in words that cannot pass for a time of day. */
export function useResetWait(): string {
  const ms = Date.parse(useLimits().resetsAt) - useServerNow(5 * SECOND_MS);
  const total = Math.max(1, Math.ceil(ms / MINUTE_MS));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return t(hours ? 'lounge.wait.long' : 'lounge.wait.short', {
    hours,
    minutes,
  });
}
