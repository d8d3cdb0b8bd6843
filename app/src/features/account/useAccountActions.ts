import { getSettings, updateSettings } from '@flashcard/core/collection/settings';
import { copyGuestSettings, moveGuestRows } from '@flashcard/core/collection/sync/guestRows';
import { sessionSchema, type Session } from '@flashcard/core/model/account';
import { useMemo } from 'react';
import { useServices, type AppServices } from '../../services/appServices';
import { hideSnackbar } from '../../ui/Snackbar';
import { getDatabaseName, openSessionCollection } from '../profile/openProfile';
import { useProfile, type ActiveProfile } from '../profile/profileContext';

/** Prepares the account's database, and leaves the guest's with its languages for after a sign-out. */
async function prepareAccountDatabase(services: AppServices, session: Session, includesGuestRows: boolean) {
  const guest = await openSessionCollection(services, null);
  try {
    const { nativeLang, defaultSourceLang } = await guest.read(getSettings);
    const account = await openSessionCollection(services, session);
    await (includesGuestRows ? moveGuestRows(guest, account) : copyGuestSettings(guest, account)).finally(
      () => account.close(),
    );
    await guest.write((transaction) => updateSettings(transaction, { nativeLang, defaultSourceLang }));
  } finally {
    await guest.close();
  }
}

function createAccountActions(services: AppServices, profile: ActiveProfile) {
  const { api, authProvider, databases, preferences, sessionState } = services;

  /** `change` runs with every database closed. */
  function switchSession(session: Session | null, change?: () => Promise<void>): Promise<void> {
    // A pending Undo belongs to the profile that is closing.
    hideSnackbar();
    return profile.switchProfile(async () => {
      await change?.();
      Object.assign(sessionState, { session, isExpired: false });
    });
  }

  function eraseAccountFromDevice(session: Session): Promise<void> {
    return switchSession(null, () => databases.deleteDatabase(getDatabaseName(session)));
  }

  return {
    eraseAccountFromDevice,

    /** Returns null if the learner cancelled. Nothing changes on the device until `activateSession`. */
    async requestSession(): Promise<Session | null> {
      const idToken = await authProvider.requestIdToken();
      if (idToken === null) return null;
      return sessionSchema.parse(
        JSON.parse(await api.sendAnonymously({ path: 'auth/google', method: 'post', json: { idToken } })),
      );
    },

    activateSession: (session: Session, includesGuestRows: boolean) =>
      switchSession(session, async () => {
        await prepareAccountDatabase(services, session, includesGuestRows);
        Object.assign(preferences, { hasOnboarded: true, hasSignedIn: true });
      }),

    async signOut({ token }: Session): Promise<void> {
      await switchSession(null);
      // Signing out must work offline, so a failure to revoke the token is ignored.
      await api
        .sendAnonymously({ path: 'auth/sign-out', method: 'post', json: {}, token })
        .catch(() => undefined);
    },

    async deleteAccount(session: Session): Promise<void> {
      await api.sendAsUser(session.user.id, { path: 'account', method: 'delete' });
      await eraseAccountFromDevice(session);
    },
  };
}

export function useAccountActions() {
  const services = useServices();
  const profile = useProfile();
  return useMemo(() => createAccountActions(services, profile), [services, profile]);
}
