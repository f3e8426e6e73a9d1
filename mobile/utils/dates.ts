import { MINUTE_MS, SECOND_MS } from '@lvm/core';
import { format } from 'date-fns/format';
import { minutesToHours } from 'date-fns/minutesToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

export const formatDate = (time: string): string => format(time, 'd MMM yyyy');

export const formatDateTime = (time: string): string =>
  format(time, 'd MMM yyyy, HH:mm');

// Countdowns round up, so that none reads zero while there is still a wait.
// They never wrap either: after a change of zone a day can last 44 hours.

const pad = (value: number): string => String(value).padStart(2, '0');

export function waitOf(ms: number): { hours: number; minutes: number } {
  const minutes = Math.ceil(ms / MINUTE_MS);
  return { hours: minutesToHours(minutes), minutes: minutes % 60 };
}

/** `hh:mm` */
export function hoursAndMinutes(ms: number): string {
  const { hours, minutes } = waitOf(ms);
  return `${pad(hours)}:${pad(minutes)}`;
}

/** `m:ss` */
export function minutesAndSeconds(ms: number): string {
  const seconds = Math.ceil(ms / SECOND_MS);
  return `${secondsToMinutes(seconds)}:${pad(seconds % 60)}`;
}

/** `hh:mm:ss` */
export function hoursMinutesAndSeconds(ms: number): string {
  const seconds = Math.ceil(ms / SECOND_MS);
  const wholeMinutesMs = secondsToMinutes(seconds) * MINUTE_MS;
  return `${hoursAndMinutes(wholeMinutesMs)}:${pad(seconds % 60)}`;
}
