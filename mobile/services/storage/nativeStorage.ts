import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { runDiskWrite } from '../files/nativeFiles';
import type { KeyValueStorage, SecureStorage } from './types';

export const nativeKeyValueStorage: KeyValueStorage = {
  async listKeys(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
  // AsyncStorage rejects empty lists.
  async getItems(keys) {
    if (keys.length === 0) return [];
    // On iOS, one unreadable value fails the whole call, and the next call omits that value.
    const entries = await AsyncStorage.multiGet(keys).catch(() => AsyncStorage.multiGet(keys));
    return entries.filter((entry): entry is [string, string] => entry[1] !== null);
  },
  async setItems(entries) {
    if (entries.length > 0) await runDiskWrite(() => AsyncStorage.multiSet(entries));
  },
  async removeItems(keys) {
    if (keys.length > 0) await runDiskWrite(() => AsyncStorage.multiRemove(keys));
  },
};

// An upload can need the token after the screen has locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
