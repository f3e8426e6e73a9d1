import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from '../errors';
import { textProblem, type TextRule } from '../fields';

/** Lower-cased, because iOS writes UUIDs in capitals and PostgreSQL does not. */
export const Id = z.guid().toLowerCase();
export const Time = z.iso.datetime();
export const Empty = z.object({});
export const ById = z.object({ id: Id });

/** The body of a call that may be made "as this Team", or with no body. */
export const AsTeam = z.object({ teamId: Id.nullish() });

export const Refused = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode]),
  message: z.string(),
  retryAt: Time.optional(),
});

export const Paging = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(30),
  cursor: z.string().max(200).optional(),
});

/** Trimmed text that keeps to one of the rules in `TEXT`. */
export function text(rule: TextRule, typed = z.string()): z.ZodString {
  const messages = {
    tooShort: `needs at least ${rule.min} visible character(s)`,
    tooLong: `takes at most ${rule.max} characters`,
    unreadable: 'holds characters that cannot be shown',
  };
  return typed.trim().superRefine((value, context) => {
    const problem = textProblem(value, rule);
    if (problem) context.addIssue(messages[problem]);
  });
}

/** The same on one line: a pasted line break or run of spaces becomes one space. */
export function line(rule: TextRule): z.ZodString {
  const BREAKS = /[\t-\r \u0085\u2028\u2029]+/g;
  return text(
    rule,
    z.string().overwrite(value => value.replace(BREAKS, ' '))
  );
}

/** Who may call: anyone, any session (suspended too), an active member, a moderator. */
export type Access = 'public' | 'session' | 'member' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `member` unless given. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
}

export type Routes = Record<string, Route>;

/** An event that a client sends, and what it is acknowledged with. */
export interface Command {
  payload: z.ZodType;
  answer: z.ZodType;
}

export type Commands = Record<string, Command>;
