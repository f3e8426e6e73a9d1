import { I18n, type TranslateOptions } from 'i18n-js';
import { en } from './en';
import { inSentence } from './inSentence';

/** A `{ one, other }` pair is one key, chosen by `count`. */
type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends
    string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<typeof en>;

const i18n = new I18n({ en });

export function t(key: TextKey, values: TranslateOptions = {}): string {
  const placed = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'string' ? inSentence(value) : value,
  ]);
  return i18n.t(key, Object.fromEntries(placed));
}
