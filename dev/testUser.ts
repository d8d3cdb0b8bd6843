/** The dev app posts this to `/auth/google`. Only the dev server's verifier accepts it. */
export const TEST_USER_ID_TOKEN = 'dev-test-user-id-token';

export const TEST_USER = { subject: 'dev-test-user', email: 'test.user@example.com' };
