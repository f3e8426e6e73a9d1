import { PAIRING_SECRET, SERVER_ORIGIN } from '../config/server';
import { sessionToken } from './credentials';

/** The full address of a route, or of a clip's `videoUrl` or `posterUrl`. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? SERVER_ORIGIN + path : path;
}

export const PAIRING_HEADERS: Record<string, string> = PAIRING_SECRET
  ? { 'x-pairing-secret': PAIRING_SECRET }
  : {};

export function serverHeaders(token = sessionToken()): Record<string, string> {
  return {
    ...PAIRING_HEADERS,
    ...(token && { authorization: `Bearer ${token}` }),
  };
}
