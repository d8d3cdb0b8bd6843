import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../../app/src/AppProviders';
import { createDeviceServices } from '../../../app/src/platform/deviceServices';
import { testUserAuthProvider } from '../../../dev/appStandIns/testUserAuthProvider';
import { openNodeDatabase } from '../../../dev/nodeSqlite';
import { fixedTranslator } from './fixedTranslator';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('../../../app/src/platform/reminder', () => ({ reminder: null }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItemSync: () => null, setItemSync: jest.fn() } }));

/** Lets promises and valtio's notifications update React inside `act`. */
function flushMicrotasks() {
  return act(async () => undefined);
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushMicrotasks();
}

/** Renders a fresh install with the phone's adapters, SQLite in Node and the fixed translator. */
export async function launchApp(overrides = {}) {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.invalid';
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    api: null,
    authProvider: testUserAuthProvider,
    translator: fixedTranslator,
    createId: randomUUID,
    databases: { ...deviceServices.databases, openDatabase: async () => openNodeDatabase() },
    ...overrides,
  };
  renderRouter('app/src/app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushMicrotasks();
}

/** Launches the app and passes onboarding. */
export async function renderApp(overrides = {}) {
  await launchApp(overrides);
  await pressButton('Start learning');
}
