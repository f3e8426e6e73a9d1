import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionUserId } from './credentials';

/** Keeps each account's state apart: two browser windows may hold two accounts. */
export const accountStorage = {
  async getItem(key: string): Promise<string | null> {
    const userId = sessionUserId();
    return userId ? AsyncStorage.getItem(`${userId}:${key}`) : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const userId = sessionUserId();
    if (userId) await AsyncStorage.setItem(`${userId}:${key}`, value);
  },
  removeItem: (key: string): Promise<void> =>
    AsyncStorage.removeItem(`${sessionUserId()}:${key}`),
};

async function keysFrom(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** This account's values whose keys begin with `prefix`, in no order. */
export async function storedUnder(prefix: string): Promise<string[]> {
  const keys = await keysFrom(`${sessionUserId()}:${prefix}`);
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.flatMap(([, value]) => value ?? []);
}

export async function clearAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysFrom(`${userId}:`));
}
