import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { Identity } from './accountStore';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({ sub: z.string().min(1), email: z.string().default('') });

/** Resolves to undefined for a refused token, and rejects if the token could not be checked. */
export type IdTokenVerifier = (idToken: string) => Promise<Identity | undefined>;

export function createGoogleVerifier(clientIds: string[], keySetUrl = GOOGLE_KEY_SET_URL): IdTokenVerifier {
  // jose caches the key set, and fetches it again when a token names an unknown key.
  const keySet = createRemoteJWKSet(keySetUrl);

  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new HttpError(503, 'signInUnavailable', "Google's signing keys could not be fetched");
    }
  };

  return async (idToken) => {
    if (clientIds.length === 0) return undefined;
    try {
      const { payload } = await jwtVerify(idToken, getKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      const { sub, email } = claimsSchema.parse(payload);
      return { subject: sub, email };
    } catch (error) {
      if (error instanceof HttpError) throw error;
      return undefined;
    }
  };
}
