import type { AuthProvider } from '../../app/src/services/authProvider';
import { TEST_USER_ID_TOKEN } from '../testUser';

/** Signs in as the fixed test user without contacting Google. */
export const testUserAuthProvider: AuthProvider = {
  isConfigured: true,
  requestIdToken: () => Promise.resolve(TEST_USER_ID_TOKEN),
};
