import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { applyAppearance } from '../../app/src/platform/appearance';
import { databases } from '../../app/src/platform/databases';
import { playHaptic } from '../../app/src/platform/haptics';
import { deviceStorage, secureStorage } from '../../app/src/platform/keyValueStores';
import { createNetworkState } from '../../app/src/platform/network';
import { takeSharedText } from '../../app/src/platform/sharedText';
import { createTheme } from '../../app/src/ui/theme';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItem: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    Storage: { getItemSync: (key) => items.get(key), setItemSync: (key, value) => items.set(key, value) },
  };
});
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('a token is stored in a keychain item that backups do not move to another device', () => {
  secureStorage.setItem('session', 'token');
  expect(SecureStore.setItem).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a preference can be read back synchronously', () => {
  deviceStorage.setItem('preferences', '{}');
  expect(deviceStorage.getItem('preferences')).toBe('{}');
});

test('a repeated query is prepared once and bound each time', async () => {
  const executeAsync = async ([value]) => ({ getAllAsync: async () => [{ value }] });
  const prepareAsync = jest.fn(async () => ({ executeAsync }));
  openDatabaseAsync.mockResolvedValue({ prepareAsync });
  const database = await databases.openDatabase('guest.db');

  await database.query('SELECT ? AS value', [1]);

  expect(await database.query('SELECT ? AS value', [2])).toEqual([{ value: 2 }]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s gives isOnline=%s', (isConnected, expected) => {
  const network = createNetworkState();
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected });
  expect(network.isOnline).toBe(expected);
});

test('the network state never polls a third party', () => {
  createNetworkState();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('shared text is returned once, without other payloads', () => {
  Sharing.getSharedPayloads.mockReturnValue([
    { shareType: 'text', value: 'ephemeral' },
    { shareType: 'file', value: 'content://notes/1' },
  ]);
  expect(takeSharedText()).toBe('ephemeral');
  expect(Sharing.clearSharedPayloads).toHaveBeenCalled();
});

test.each(['success', 'error'])('the %s haptic is the notification feedback of that type', (type) => {
  Haptics.notificationAsync.mockResolvedValue();
  playHaptic(type);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(type);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the colour scheme %s reaches the window as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const theme = createTheme({ isDark: true, isRightToLeft: false, textScale: 1 });

  applyAppearance({ theme, colorScheme, language: 'en' });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(theme.colors.page);
});
