import { asciiDigits, isBirthDate } from '@lvm/core';
import { object, string, type StringSchema } from 'yup';
import { t } from '../locales';

export interface DateParts {
  day: string;
  month: string;
  year: string;
}

const digits = (text: string): string => asciiDigits(text).trim();

export function toIsoDate({ day, month, year }: DateParts): string {
  return [
    digits(year),
    digits(month).padStart(2, '0'),
    digits(day).padStart(2, '0'),
  ].join('-');
}

const part = (): StringSchema<string> => string().defined();

/** The three fields make one date, so its one error is reported on `day`. */
export const birthDateSchema = object({
  day: part(),
  month: part(),
  year: part(),
}).test((parts, context) => {
  const fail = (message: string): ReturnType<typeof context.createError> =>
    context.createError({ path: 'day', message });
  if (Object.values(parts).some(value => !digits(value)))
    return fail(t('account.birth.missing'));
  if (!/^\d{4}$/.test(digits(parts.year)))
    return fail(t('account.birth.shortYear'));
  return isBirthDate(toIsoDate(parts)) || fail(t('account.birth.notADate'));
});
