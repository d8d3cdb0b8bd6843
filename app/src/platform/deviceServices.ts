import { createIdSource } from '@flashcard/core/collection/storage/idSource';
import { findLanguage } from '@flashcard/core/model/languages';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createApiClient } from '../services/apiClient';
import type { AppServices } from '../services/appServices';
import { createHttpClient } from '../services/httpClient';
import { createPreferences } from '../services/preferences';
import { createSessionState } from '../services/sessionState';
import { createHttpTranslator } from '../services/translator';
import { getApiUrl } from './apiUrl';
import { applyAppearance } from './appearance';
import { databases } from './databases';
import { startErrorReporting } from './errorReporting';
import { files } from './files';
import { playHaptic } from './haptics';
import { createInstallation } from './installation';
import { deviceStorage, secureStorage } from './keyValueStores';
import { createNetworkState } from './network';
import { reminder } from './reminder';
import { takeSharedText } from './sharedText';
import { speech } from './speech';
import { ToastHost } from './ToastHost';
import { guardPageUnload, subscribeToShortcuts } from './windowEvents';

/** The real adapters. The entry point adds the `AuthProvider`. */
export function createDeviceServices(): Omit<AppServices, 'authProvider'> {
  const reportError = startErrorReporting();
  const sessionState = createSessionState(secureStorage);
  const api = createApiClient(createHttpClient(getApiUrl()), sessionState);
  const deviceLang = findLanguage(getLocales()[0].languageTag)?.tag ?? 'en';
  return {
    api,
    translator: createHttpTranslator(api),
    databases,
    createId: createIdSource(getRandomValues),
    deviceStorage,
    files,
    speech,
    reminder,
    installation: createInstallation(),
    reportError,
    subscribeToShortcuts,
    guardPageUnload,
    takeSharedText,
    playHaptic,
    applyAppearance,
    sessionState,
    preferences: createPreferences(deviceStorage, deviceLang),
    network: createNetworkState(),
    ToastHost,
  };
}
