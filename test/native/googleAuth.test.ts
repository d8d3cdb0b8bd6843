import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createGoogleAuthProvider } from '../../app/src/platform/googleAuth';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));

beforeEach(() => {
  jest.resetAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-id';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-id';
});

test('sign-in is not offered without a web client id', () => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = '';
  expect(createGoogleAuthProvider().isConfigured).toBe(false);
});

test('only iOS needs an iOS client id', () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '';
  expect(createGoogleAuthProvider().isConfigured).toBe(Platform.OS === 'android');
});

test('a sign-in returns the ID token for the configured clients', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  expect(await createGoogleAuthProvider().requestIdToken()).toBe('id-token');
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
});

test('a cancelled sign-in returns null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await createGoogleAuthProvider().requestIdToken()).toBeNull();
});

test('a sign-in without an ID token is an error, not a cancellation', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
  await expect(createGoogleAuthProvider().requestIdToken()).rejects.toThrow('no idToken');
});
