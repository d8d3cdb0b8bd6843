import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStore } from '../services/persistedState';

// Tokens identify one device, so they must not move to another through a backup.
const secureOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItem(key, secureOptions),
  setItem: (key, value) => SecureStore.setItem(key, value, secureOptions),
};

export const deviceStorage: KeyValueStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
};
