import type { Collection } from '@flashcard/core/collection/collection';
import { refreshCalibration } from '@flashcard/core/collection/study/storedCalibration';
import { purgeEarlierVersions } from '@flashcard/core/collection/sync/earlierVersions';
import { purgeTrash } from '@flashcard/core/collection/trash';
import { getToday } from '@flashcard/core/schedule/studyDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePreferences, useServices } from '../../services/appServices';
import { useProfile, useSettings } from '../profile/profileContext';

const DAY_CHECK_INTERVAL_MS = 10_000;

async function runDailyMaintenance(collection: Collection): Promise<void> {
  await collection.write(async (transaction) => {
    await purgeTrash(transaction);
    await purgeEarlierVersions(transaction);
  });
  await refreshCalibration(collection);
}

/** Work that follows from time passing or settings changing, whichever screen is open. */
export function useProfileMaintenance(): void {
  const [{ hasOnboarded }, updatePreferences] = usePreferences();
  const { collection, queryClient } = useProfile();
  const { nativeLang } = useSettings();
  const { installation, reportError } = useServices();

  // Firefox shows a permission prompt, which would make no sense before onboarding.
  useEffect(() => {
    if (hasOnboarded) installation.requestPersistentStorage();
  }, [hasOnboarded, installation]);

  useEffect(() => {
    if (hasOnboarded) updatePreferences({ interfaceLang: nativeLang });
  }, [hasOnboarded, nativeLang, updatePreferences]);

  useEffect(() => {
    let isMounted = true;
    let knownDay = getToday();
    const refreshQueries = () =>
      void queryClient.invalidateQueries({ predicate: (query) => query.meta !== undefined });
    // Switching profiles closes the collection under a run in progress, which is no fault.
    const startMaintenance = () =>
      void runDailyMaintenance(collection).catch((error: unknown) => isMounted && reportError(error));

    // Polling, unlike a timer set for 04:00, also notices a changed clock or time zone.
    const timer = setInterval(() => {
      if (getToday() === knownDay) return;
      knownDay = getToday();
      refreshQueries();
      startMaintenance();
    }, DAY_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshQueries(),
    );
    startMaintenance();
    return () => {
      isMounted = false;
      clearInterval(timer);
      subscription.remove();
    };
  }, [collection, queryClient, reportError]);
}
