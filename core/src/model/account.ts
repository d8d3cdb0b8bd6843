import { z } from 'zod';

/** The reply of `POST /auth/guest`. */
export const guestSessionSchema = z.object({ token: z.string() });

/** The reply of `POST /auth/google` and `POST /auth/refresh`. */
export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: z.object({
    id: z.string(),
    /** The sign-in provider's `sub` claim, which selects the device database. */
    subject: z.string(),
    email: z.string(),
  }),
});
export type Session = z.infer<typeof sessionSchema>;

/** The body of a 410 reply. A device erases a database only if `deletedUserId` is its own user's id. */
export const accountDeletedSchema = z.object({ deletedUserId: z.string() });
