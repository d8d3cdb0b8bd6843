import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { AuthProvider } from '../services/authProvider';

const discovery = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

export function createGoogleAuthProvider(): AuthProvider {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
  // In the sign-in popup, this hands the result to the window that opened it.
  maybeCompleteAuthSession();
  return {
    isConfigured: clientId !== '',
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri: location.origin,
        responseType: ResponseType.IdToken,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        usePKCE: false,
        extraParams: { nonce: randomUUID() },
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google authorization failed with error=${result.error?.code}`);
      }
      return result.type === 'success' ? (result.params.id_token ?? null) : null;
    },
  };
}
