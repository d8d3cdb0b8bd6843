import { proxy, ref } from 'valtio';
import type { AppServices } from '../../services/appServices';
import { openProfile } from './openProfile';
import type { ActiveProfile } from './profileContext';

export type ProfileState =
  | { status: 'opening' | 'blocked' }
  | { status: 'ready'; profile: ActiveProfile }
  | { status: 'failed'; error: unknown };

/** Opens the current session's profile. Returns a valtio store of the progress. */
export function startProfileManager(services: AppServices): { state: ProfileState } {
  const store = proxy<{ state: ProfileState }>({ state: { status: 'opening' } });
  const { instanceLock } = services.databases;

  function handleOpenFailure(error: unknown): void {
    services.reportError(error);
    store.state = ref({ status: 'failed', error });
  }

  async function openCurrentProfile(): Promise<void> {
    try {
      store.state = ref({ status: 'ready', profile: { ...(await openProfile(services)), switchProfile } });
    } catch (error) {
      handleOpenFailure(error);
    }
  }

  async function closeCurrentProfile(): Promise<void> {
    const { state } = store;
    store.state = { status: 'opening' };
    if (state.status === 'ready') await state.profile.close();
  }

  async function switchProfile(change: () => Promise<void> | void): Promise<void> {
    try {
      await closeCurrentProfile();
      await change();
    } finally {
      await openCurrentProfile();
    }
  }

  async function acquireInstanceLock(): Promise<void> {
    await instanceLock?.acquire(() => (store.state = { status: 'blocked' }));
    instanceLock?.onHandover(closeCurrentProfile);
  }

  acquireInstanceLock().then(openCurrentProfile, handleOpenFailure);
  return store;
}
