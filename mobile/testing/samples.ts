import { randomUUID } from 'node:crypto';
import { DAY_MS, FREE } from '@lvm/core';

export const aPerson = (fields = {}) => ({
  id: randomUUID(),
  displayName: 'Sample Sam',
  age: 28,
  ...fields,
});

export const someLimits = (fields = {}) => ({
  momentSec: FREE.momentSec,
  clipMaxSec: FREE.clipMaxSec,
  viewsLeft: FREE.viewsPerDay,
  likesPerDay: FREE.likesPerDay,
  likesLeft: FREE.likesPerDay,
  knocksPerSpark: FREE.knocksPerSpark,
  resetsAt: new Date(Date.now() + DAY_MS / 2).toISOString(),
  ...fields,
});

export const aMe = ({ limits = {}, ...fields } = {}) => ({
  id: randomUUID(),
  displayName: 'Sample Max',
  birthDate: '1995-05-20',
  gender: null,
  interest: null,
  timezone: 'UTC',
  role: 'member',
  status: 'active',
  suspendedUntil: null,
  plusUntil: null,
  termsAccepted: true,
  notifications: {
    sparks: true,
    messages: true,
    knocks: true,
    rooms: true,
    teams: true,
  },
  canLike: true,
  limits: someLimits(limits),
  ...fields,
});
