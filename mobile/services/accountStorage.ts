import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { sessionUserId } from './credentials';

/** Keeps each account's state apart: two browser windows may hold two accounts. */
export const accountStorage: Storage = {
  async getItem(key: string) {
    const userId = sessionUserId();
    return userId ? AsyncStorage.getItem(`${userId}:${key}`) : null;
  },
  async setItem(key: string, value: string) {
    const userId = sessionUserId();
    if (userId) await AsyncStorage.setItem(`${userId}:${key}`, value);
  },
  removeItem: (key: string) =>
    AsyncStorage.removeItem(`${sessionUserId()}:${key}`),
};

export async function clearAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => key.startsWith(`${userId}:`))
  );
}
