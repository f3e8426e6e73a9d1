import { createHmac, randomUUID } from 'node:crypto';
import { HOUR_MS, type IceServer } from '@lvm/core';
import type { Config } from '../platform/config';

/** A TURN server checks again on each refresh, so this outlasts a whole Party Time. */
const VALID_MS = 4 * HOUR_MS;

/** The operator's TURN server, with credentials of the shared-secret kind. */
export function iceServers({
  TURN_URLS,
  TURN_SECRET,
}: Pick<Config, 'TURN_URLS' | 'TURN_SECRET'>): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) return [];
  const expiry = Math.floor((Date.now() + VALID_MS) / 1000);
  const username = `${expiry}:${randomUUID()}`;
  return [
    {
      urls: TURN_URLS,
      username,
      credential: createHmac('sha1', TURN_SECRET)
        .update(username)
        .digest('base64'),
    },
  ];
}
