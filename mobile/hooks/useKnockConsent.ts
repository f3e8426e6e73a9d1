import { MINUTE_MS, SECOND_MS } from '@lvm/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { serverNow } from '../services/serverClock';
import { useAppDispatch } from '../store/hooks';
import { consentEnded, consentGiven } from '../store/knocks';
import { useForeground } from './useForeground';
import { useServerNow } from './useServerNow';

const CONSENT_MS = 2 * MINUTE_MS;
const ENDED = 0;

const freshDeadline = (): number => serverNow() + CONSENT_MS;

export interface KnockConsent {
  /** How much longer an Accept takes the sender in live; 0 once it no longer does. */
  msLeft: number;
  renew(): void;
}

/**
 * Staying on the waiting screen counts as a tap on the camera for two minutes.
 * Leaving the screen or the app ends that, and only another tap renews it.
 */
export function useKnockConsent(
  knockId: string,
  selfViewShown: boolean
): KnockConsent {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const foreground = useForeground();
  const now = useServerNow(SECOND_MS);
  const [until, setUntil] = useState(freshDeadline);
  if (until !== ENDED && !(focused && foreground)) setUntil(ENDED);

  useEffect(() => {
    if (until === ENDED || !selfViewShown) return undefined;
    dispatch(consentGiven({ knockId, until }));
    return () => void dispatch(consentEnded());
  }, [dispatch, knockId, until, selfViewShown]);

  return {
    msLeft: Math.min(CONSENT_MS, Math.max(0, until - now)),
    renew: () => setUntil(freshDeadline()),
  };
}
