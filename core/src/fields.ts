import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TextRule {
  min: number;
  max: number;
}

export const TEXT = {
  name: { min: 2, max: 30 },
  gender: { min: 0, max: 30 },
  interest: { min: 0, max: 60 },
  message: { min: 1, max: 1000 },
  note: { min: 0, max: 500 },
} as const satisfies Record<string, TextRule>;

export type TextProblem = 'tooShort' | 'tooLong' | 'unreadable';

const BYTES_PER_CHARACTER = 32;
// NUL and half a surrogate pair cannot be stored as text.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u;

/** Characters as people see them, after trimming: an emoji is one. */
export function textLength(text: string): number {
  return countGraphemes(text.trim());
}

export function textProblem(text: string, rule: TextRule): TextProblem | null {
  if (UNSTORABLE.test(text)) return 'unreadable';
  const bytes = new TextEncoder().encode(text.trim()).length;
  if (bytes > rule.max * BYTES_PER_CHARACTER) return 'tooLong';
  const length = textLength(text);
  if (length < rule.min || (rule.min > 0 && INVISIBLE.test(text))) {
    return 'tooShort';
  }
  return length > rule.max ? 'tooLong' : null;
}

/** Turns the digits of Arabic, Persian, Indic, Thai and full-width keypads into 0-9. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    const point = digit.codePointAt(0) ?? 0;
    let zero = point;
    while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((point - zero) % 10);
  });
}

export const CODE_LENGTH = 6;

/** A sign-in code without the spaces and dashes that pasting brings. */
export function cleanCode(code: string): string {
  return asciiDigits(code).replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

export const ADULT_AGE = 18;
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** True for a `YYYY-MM-DD` that is on the calendar, from 1900 on. */
export function isBirthDate(date: string): boolean {
  const time = Date.parse(`${date}T00:00:00Z`);
  return (
    !Number.isNaN(time) &&
    new Date(time).toISOString().slice(0, 10) === date &&
    date >= EARLIEST_BIRTH_DATE
  );
}

/** Both are `YYYY-MM-DD`. Someone born on 29 February ages on 1 March. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
