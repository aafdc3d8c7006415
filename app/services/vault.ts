import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

/** Where the session is kept: the keychain or keystore. */
export const vault = {
  getItem: (key: string): Promise<string | null> => getItemAsync(key),
  // By default iOS would copy the token to another phone with a backup.
  setItem: (key: string, value: string): Promise<void> => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key: string): Promise<void> => deleteItemAsync(key),
};
