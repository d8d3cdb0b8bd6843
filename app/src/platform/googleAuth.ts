import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { AuthProvider } from '../services/authProvider';

export function createGoogleAuthProvider(): AuthProvider {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return {
    isConfigured: !!webClientId && (Platform.OS !== 'ios' || !!iosClientId),
    async requestIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Without this, the library reuses the previous account instead of showing the chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google Sign-In returned no idToken');
      return response.data.idToken;
    },
  };
}
