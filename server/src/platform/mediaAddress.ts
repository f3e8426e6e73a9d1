import { DAY_MS } from '@lvm/core';
import { sameSecret, sign } from './digest';
import type { Scope } from './platform';

const VALID_DAYS = 2;

function today(now: Date): number {
  return Math.floor(now.getTime() / DAY_MS);
}

function pass(scope: Scope, viewerId: string, id: string, day: string): string {
  const signature = sign(scope.platform.key, 'media', viewerId, id, day);
  return `${viewerId}.${day}.${signature}`;
}

/** The `pass` query value that lets one viewer ask for the media of one record. */
export function mediaPass(scope: Scope, viewerId: string, id: string): string {
  // It stays the same all day, so that players and browsers can cache by address.
  return pass(scope, viewerId, id, String(today(scope.now)));
}

/** Whom a pass was made for, unless it is forged or old. Access is checked apart. */
export function passHolder(
  scope: Scope,
  id: string,
  given: string
): string | null {
  const [viewerId = '', day = ''] = given.split('.');
  const valid =
    sameSecret(given, pass(scope, viewerId, id, day)) &&
    today(scope.now) - Number(day) <= VALID_DAYS;
  return valid ? viewerId : null;
}

export function clipAddresses(
  scope: Scope,
  viewerId: string,
  clipId: string
): { videoUrl: string; posterUrl: string } {
  const query = `?pass=${mediaPass(scope, viewerId, clipId)}`;
  return {
    videoUrl: `/media/${clipId}/video.mp4${query}`,
    posterUrl: `/media/${clipId}/poster.jpg${query}`,
  };
}
