import { randomUUID } from 'node:crypto';
import { aPerson } from './samples';

export const aSpark = (displayName, fields = {}) => ({
  id: randomUUID(),
  other: aPerson({ displayName }),
  unread: 0,
  knocksLeft: 1,
  createdAt: new Date(Date.now() - 60_000).toISOString(),
  lastActivityAt: new Date(Date.now() - 60_000).toISOString(),
  ...fields,
});

export const aTeam = (displayName, fields = {}) => ({
  id: randomUUID(),
  status: 'active',
  partner: aPerson({ displayName }),
  ...fields,
});

export const sparkPage = (...sparks) => ({
  sparks,
  nextCursor: null,
  unread: sparks.reduce((sum, spark) => sum + spark.unread, 0),
});
