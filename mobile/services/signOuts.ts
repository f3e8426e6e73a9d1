import { ERROR_STATUS } from '@lvm/core';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secureStorage';
import { serverHeaders, serverUrl } from './server';

// Until the server hears of a sign-out, it keeps notifying this device.
const KEY = 'signOuts';

async function untold(): Promise<string[]> {
  const stored = await getItemAsync(KEY).catch(() => null);
  return JSON.parse(stored ?? '[]') as string[];
}

async function tell(token: string): Promise<void> {
  const { ok, status } = await fetch(serverUrl('/v1/auth/sign-out'), {
    method: 'POST',
    headers: serverHeaders(token),
  });
  if (!ok && status !== ERROR_STATUS.UNAUTHENTICATED) return;
  const rest = (await untold()).filter(other => other !== token);
  await (rest.length > 0
    ? setItemAsync(KEY, JSON.stringify(rest))
    : deleteItemAsync(KEY));
}

/** Ends on the server the sessions that this device signed out of while offline. */
export async function tellSignOuts(): Promise<void> {
  for (const token of await untold()) await tell(token).catch(() => undefined);
}

/** Ends a session on the server: now, or else when `tellSignOuts` next runs. */
export async function endSession(token: string): Promise<void> {
  const tokens = JSON.stringify([...(await untold()), token]);
  await setItemAsync(KEY, tokens).catch(() => undefined);
  await tell(token).catch(() => undefined);
}
