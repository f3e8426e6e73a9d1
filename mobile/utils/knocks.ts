import {
  HOUR_MS,
  KNOCK_LIFE_MS,
  MINUTE_MS,
  SECOND_MS,
  type Knock,
  type Person,
} from '@lvm/core';
import { t } from '../locales';

const pad = (value: number): string => String(value).padStart(2, '0');

/** `hh:mm`, rounded up, so that it never reads 00:00 while there is still a wait. */
export function hoursAndMinutes(ms: number): string {
  const minutes = Math.ceil(ms / MINUTE_MS);
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

export function minutesAndSeconds(ms: number): string {
  const seconds = Math.ceil(ms / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${pad(seconds % 60)}`;
}

/** Rounded down, so that it never promises more time than there is. */
export function timeLeft(knock: Knock, now: number): string {
  const ms = Math.min(KNOCK_LIFE_MS - 1, Date.parse(knock.expiresAt) - now);
  return ms >= HOUR_MS
    ? t('knocks.timeLeft.hours', { count: Math.floor(ms / HOUR_MS) })
    : t('knocks.timeLeft.minutes', {
        count: Math.max(1, Math.floor(ms / MINUTE_MS)),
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
