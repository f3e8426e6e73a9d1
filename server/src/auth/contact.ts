import { asciiDigits } from '@lvm/core';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { z } from 'zod';
import { Refusal } from '../platform/refusal';

export interface Contact {
  kind: 'email' | 'phone';
  /** A lower-case email address, or an E.164 number. */
  address: string;
}

const Email = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\..+/);

/** A contact as people type or paste it, in its one stored form. */
export function readContact(typed: string, country?: string | null): Contact {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('’', "'")
    .trim()
    // A country code in brackets: (+44).
    .replace(/^\(\s*\+/, '+(');
  if (text.includes('@')) {
    const address = text.toLowerCase();
    if (Email.safeParse(address).success) return { kind: 'email', address };
    throw new Refusal('INVALID_INPUT', 'That is not an email address.');
  }
  const region = country?.toUpperCase();
  const phone = parsePhoneNumberFromString(asciiDigits(text), {
    defaultCountry: region && isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  if (phone?.isPossible()) return { kind: 'phone', address: phone.number };
  throw new Refusal(
    'INVALID_INPUT',
    'Enter an email address, or a whole phone number with its country.'
  );
}
