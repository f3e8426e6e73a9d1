import { HOUR_MS, KNOCK_LIFE_MS, type Knock, type Person } from '@lvm/core';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { t } from '../locales';

/** Rounded down, so that it never promises more time than there is. */
export function timeLeft(knock: Knock, now: number): string {
  const ms = Math.min(KNOCK_LIFE_MS - 1, Date.parse(knock.expiresAt) - now);
  return ms >= HOUR_MS
    ? t('knocks.timeLeft.hours', { count: millisecondsToHours(ms) })
    : t('knocks.timeLeft.minutes', {
        count: Math.max(1, millisecondsToMinutes(ms)),
      });
}

export function sendersOf({ from, partner }: Knock): Person[] {
  return partner ? [from, partner] : [from];
}

export type KnockState =
  | Exclude<Knock['status'], 'sent'>
  | Exclude<Knock['delivery'], 'delivered'>
  | 'waiting'
  | 'joinable';

/** Where a Knock stands. It expires on time even if the server is out of reach. */
export function stateOf(knock: Knock, now: number): KnockState {
  const { status, delivery } = knock;
  const running = now < Date.parse(knock.expiresAt);
  if (status === 'accepted' && knock.joinable && running) return 'joinable';
  if (status === 'expired' && delivery === 'removed') return 'removed';
  if (status !== 'sent') return status;
  if (delivery !== 'delivered') return delivery;
  return running ? 'waiting' : 'expired';
}

export function otherIn(knock: Knock, myId: string): Person {
  return knock.from.id === myId ? knock.to : knock.from;
}
