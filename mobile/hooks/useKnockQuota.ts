import { PLUS, SECOND_MS, type Spark } from '@lvm/core';
import { t } from '../locales';
import { hoursAndMinutes } from '../utils/dates';
import { useLimits } from './useMe';
import { useServerNow } from './useServerNow';

export interface KnockQuota {
  left: number;
  /** "2 Knock Knocks left today", or "Next Knock Knock in 03:12". */
  text: string;
  /** None are left, and Plus would give more. */
  offerPlus: boolean;
}

export function useKnockQuota(spark: Pick<Spark, 'knocksLeft'>): KnockQuota {
  const { knocksPerSpark, resetsAt } = useLimits();
  const wait = Date.parse(resetsAt) - useServerNow(SECOND_MS);
  // Past midnight the count is yesterday's, until the server has been asked again.
  const left = wait > 0 ? spark.knocksLeft : knocksPerSpark;
  return {
    left,
    text:
      left > 0
        ? t('knocks.quota.left', { count: left })
        : t('knocks.quota.next', { time: hoursAndMinutes(wait) }),
    offerPlus: left === 0 && knocksPerSpark < PLUS.knocksPerSpark,
  };
}
