import { deleteItemAsync, getItemAsync, setItemAsync } from './secureStorage';

export interface Credentials {
  token: string;
  userId: string;
}

const KEY = 'session';

let current: Credentials | null = null;

export function sessionToken(): string | undefined {
  return current?.token;
}

export function sessionUserId(): string | undefined {
  return current?.userId;
}

export async function loadCredentials(): Promise<Credentials | null> {
  try {
    current = JSON.parse((await getItemAsync(KEY)) ?? 'null');
  } catch {
    // A keystore restored from another phone's backup cannot be read.
    current = null;
  }
  return current;
}

export async function saveCredentials(next: Credentials): Promise<void> {
  await setItemAsync(KEY, JSON.stringify(next));
  current = next;
}

export async function clearCredentials(): Promise<void> {
  current = null;
  await deleteItemAsync(KEY);
}
