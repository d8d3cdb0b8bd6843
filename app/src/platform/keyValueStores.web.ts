import type { KeyValueStore } from '../services/persistedState';

export const deviceStorage: KeyValueStore = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  onExternalChange(key, listener) {
    window.addEventListener('storage', (event) => {
      if (event.key === key) listener();
    });
  },
};

/** Browsers have no secure store. */
export const secureStorage = deviceStorage;
