import { createPersistedState, type KeyValueStore } from './persistedState';

/** Choices that belong to this device and do not sync. */
export interface Preferences {
  hasOnboarded: boolean;
  /** Whether any account has ever signed in on this device. */
  hasSignedIn: boolean;
  colorScheme: 'system' | 'light' | 'dark';
  textScale: number;
  hasHaptics: boolean;
  /** A copy of the native language, so that screens shown before the database opens are translated. */
  interfaceLang: string;
}

export function createPreferences(store: KeyValueStore, deviceLang: string): Preferences {
  return createPersistedState<Preferences>(store, 'preferences', {
    hasOnboarded: false,
    hasSignedIn: false,
    colorScheme: 'system',
    textScale: 1,
    hasHaptics: true,
    interfaceLang: deviceLang,
  });
}
