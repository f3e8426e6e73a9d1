import { z } from 'zod';
import { isBirthDate } from '../fields';
import { Empty, type Routes } from './common';
import { Me, TimeZone } from './profiles';

export const CodeRequest = z.object({
  contact: z.string().max(320),
  /** ISO 3166 code for a number typed without its country code. */
  country: z.string().length(2).nullish(),
});
export type CodeRequest = z.infer<typeof CodeRequest>;

export const CodeSent = z.object({ localCode: z.string().optional() });
export type CodeSent = z.infer<typeof CodeSent>;

export const CodeCheck = CodeRequest.extend({
  code: z.string().max(40),
  timezone: TimeZone,
  birthDate: z
    .string()
    .refine(isBirthDate, 'is not a date in the form YYYY-MM-DD')
    .nullish(),
});
export type CodeCheck = z.infer<typeof CodeCheck>;

export const SignedIn = z.object({ token: z.string(), me: Me });
export type SignedIn = z.infer<typeof SignedIn>;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/v1/auth/code',
    summary: 'Send a sign-in code to an email address or phone number',
    access: 'public',
    body: CodeRequest,
    answer: CodeSent,
  },
  verify: {
    method: 'POST',
    path: '/v1/auth/verify',
    summary: 'Exchange a code for a session, creating the account if new',
    access: 'public',
    body: CodeCheck,
    answer: SignedIn,
  },
  signOut: {
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'Revoke this session',
    access: 'session',
    answer: Empty,
  },
} as const satisfies Routes;
