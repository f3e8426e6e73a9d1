import * as SecureStore from 'expo-secure-store';

export { deleteItemAsync, getItemAsync } from 'expo-secure-store';

/** Readable when iOS starts the app on a locked phone, and left out of backups. */
export const setItemAsync = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
