import { openCollection, type Collection } from '@flashcard/core/collection/collection';
import { getSettings } from '@flashcard/core/collection/settings';
import type { Topic } from '@flashcard/core/collection/storage/transaction';
import type { Session } from '@flashcard/core/model/account';
import type { Settings } from '@flashcard/core/model/settings';
import { getSystemMoment } from '@flashcard/core/schedule/studyDay';
import { QueryClient } from '@tanstack/react-query';
import { proxy } from 'valtio';
import type { AppServices } from '../../services/appServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** The open data of the guest or of one account. */
export interface Profile {
  collection: Collection;
  queryClient: QueryClient;
  /** A valtio store that mirrors the settings row. */
  settings: Settings;
  close(): Promise<void>;
}

/** Each account has its own database, so one never sees another's rows. */
export function getDatabaseName(session: Session | null): string {
  return session ? `account-${encodeURIComponent(session.user.subject)}.db` : 'guest.db';
}

export async function openSessionCollection(
  { databases, createId }: AppServices,
  session: Session | null,
): Promise<Collection> {
  const database = await databases.openDatabase(getDatabaseName(session));
  try {
    return await openCollection({
      database,
      createId,
      getMoment: getSystemMoment,
    });
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function openProfile(services: AppServices): Promise<Profile> {
  const collection = await openSessionCollection(services, services.sessionState.session);
  const settings = proxy(await collection.read(getSettings));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  const unsubscribe = collection.subscribe(({ topics }) => {
    if (topics.has('settings'))
      void collection.read(getSettings).then((values) => Object.assign(settings, values));
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.topics.some((topic) => topics.has(topic)) ?? false,
    });
  });
  return {
    collection,
    queryClient,
    settings,
    async close() {
      // A write that is still queued would otherwise trigger a read of the closed database.
      unsubscribe();
      await collection.close();
      queryClient.clear();
    },
  };
}
