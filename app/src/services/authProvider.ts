export interface AuthProvider {
  /** False in a build without client ids, which therefore shows no sign-in button. */
  isConfigured: boolean;
  /** Returns an ID token for `POST /auth/google`, or null if the learner cancelled. */
  requestIdToken(): Promise<string | null>;
}
