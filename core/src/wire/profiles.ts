import { z } from 'zod';
import { isTimeZone } from '../days';
import { TEXT } from '../fields';
import { Clip } from './clips';
import { Id, line, Time, type Routes } from './common';
import type { Person } from './people';
import { Team } from './teams';

export const TimeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'is not an IANA time zone');

export const Limits = z.object({
  momentSec: z.number(),
  clipMaxSec: z.number(),
  /** Null is unlimited. */
  viewsLeft: z.number().nullable(),
  likesPerDay: z.number(),
  likesLeft: z.number(),
  knocksPerSpark: z.number(),
  resetsAt: Time,
});
export type Limits = z.infer<typeof Limits>;

export const NotificationChoices = z.object({
  sparks: z.boolean(),
  messages: z.boolean(),
  knocks: z.boolean(),
  rooms: z.boolean(),
  teams: z.boolean(),
});
export type NotificationChoices = z.infer<typeof NotificationChoices>;

export const Me = z.object({
  id: Id,
  /** Empty until the profile is set up. */
  displayName: z.string(),
  birthDate: z.string(),
  gender: z.string().nullable(),
  interest: z.string().nullable(),
  timezone: z.string(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleted']),
  /** Null while suspended means for good. */
  suspendedUntil: Time.nullable(),
  plusUntil: Time.nullable(),
  termsAccepted: z.boolean(),
  notifications: NotificationChoices,
  /** The newest Lounge clip, whatever its status. */
  clip: Clip.optional(),
  /** Has a Lounge clip that is live or under review, and so may Like. */
  canLike: z.boolean(),
  /** The active Team. */
  team: Team.optional(),
  limits: Limits,
});
export type Me = z.infer<typeof Me>;

export const ProfileChange = z.strictObject({
  displayName: line(TEXT.name).optional(),
  gender: line(TEXT.gender).nullish(),
  interest: line(TEXT.interest).nullish(),
  timezone: TimeZone.optional(),
  acceptTerms: z.boolean().optional(),
  notifications: NotificationChoices.partial().optional(),
});
export type ProfileChange = z.infer<typeof ProfileChange>;

export const profileRoutes = {
  read: {
    method: 'GET',
    path: '/v1/me',
    summary: 'The signed-in member',
    access: 'session',
    answer: Me,
  },
  change: {
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Change the profile, report the time zone or accept the terms',
    body: ProfileChange,
    answer: Me,
  },
} as const satisfies Routes;

export interface ProfileEvents {
  /** Limits, Plus, clip, Team, role or status changed: read `/v1/me` again. */
  'me:changed': Record<string, never>;
  /** This member may no longer be shown: drop everything cached of theirs. */
  'person:hidden': Pick<Person, 'id'>;
}
