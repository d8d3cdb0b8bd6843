import { createContext, useCallback, useContext, type ComponentType } from 'react';
import { useSnapshot } from 'valtio';
import type { Theme } from '../ui/theme';
import type { ApiClient } from './apiClient';
import type { AuthProvider } from './authProvider';
import type { DatabaseProvider } from './databaseProvider';
import type { FileService } from './files';
import type { Installation } from './installation';
import type { KeyValueStore } from './persistedState';
import type { Preferences } from './preferences';
import type { ReminderService } from './reminder';
import type { SessionState } from './sessionState';
import type { SpeechEngine } from './speech';
import type { Translator } from './translator';

/** Everything that differs between a phone, a browser, the dev entry and a test. */
export interface AppServices {
  api: ApiClient;
  authProvider: AuthProvider;
  translator: Translator;
  databases: DatabaseProvider;
  createId: () => string;
  deviceStorage: KeyValueStore;
  files: FileService;
  speech: SpeechEngine;
  reminder: ReminderService | null;
  installation: Installation;
  /** Sends an anonymous report of an unexpected error. It never throws. */
  reportError: (error: unknown) => void;
  /** Returns the text that another app has shared with this one, and clears it. */
  takeSharedText: () => string;
  playHaptic: (type: 'selection' | 'success' | 'error') => void;
  /** Styles what React does not render: the window, system dialogs, the document's language. */
  applyAppearance: (appearance: {
    theme: Theme;
    colorScheme: Preferences['colorScheme'];
    language: string;
  }) => void;
  /** `listener` returns whether it handled the key. Returns a function that unsubscribes. */
  subscribeToShortcuts: (listener: (key: string) => boolean) => () => void;
  /** Makes a browser ask before closing the page. Returns a function that stops it asking. */
  guardPageUnload: () => () => void;
  /** Valtio stores. */
  sessionState: SessionState;
  preferences: Preferences;
  network: { isOnline: boolean };
  /** Renders toasts on a platform that has no native ones. */
  ToastHost: ComponentType;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferences } = useServices();
  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => void Object.assign(preferences, changes),
    [preferences],
  );
  return [useSnapshot(preferences), updatePreferences];
}

export function useIsOnline(): boolean {
  return useSnapshot(useServices().network).isOnline;
}
