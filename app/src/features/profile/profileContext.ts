import type { Collection } from '@flashcard/core/collection/collection';
import type { Settings } from '@flashcard/core/model/settings';
import { createContext, useContext } from 'react';
import { useSnapshot } from 'valtio';
import type { Profile } from './openProfile';

export interface ActiveProfile extends Profile {
  /** Closes this profile, runs `change` while no database is open, then opens the profile of the session. */
  switchProfile(change: () => Promise<void> | void): Promise<void>;
}

export const ProfileContext = createContext<ActiveProfile | null>(null);

export function useProfile(): ActiveProfile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

export function useCollection(): Collection {
  return useProfile().collection;
}

export function useSettings(): Settings {
  return useSnapshot(useProfile().settings);
}
