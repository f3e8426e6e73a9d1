import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from '../locales';

const WEEK_DAYS = 7;

export function clockTime(time: string): string {
  return new Date(time).toLocaleTimeString([], {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "Today", "Yesterday", a weekday within the week, else a date. */
export function dayName(time: string, now: number): string {
  const date = new Date(time);
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo <= 0) return t('sparks.today');
  if (daysAgo === 1) return t('sparks.yesterday');
  if (daysAgo < WEEK_DAYS) {
    return date.toLocaleDateString([], { weekday: 'long' });
  }
  const thisYear = date.getFullYear() === new Date(now).getFullYear();
  return date.toLocaleDateString([], {
    day: 'numeric',
    month: 'short',
    year: thisYear ? undefined : 'numeric',
  });
}

/** For a row in a list: the time if today, else the day. */
export function timeOrDay(time: string, now: number): string {
  const today = differenceInCalendarDays(now, new Date(time)) <= 0;
  return today ? clockTime(time) : dayName(time, now);
}
