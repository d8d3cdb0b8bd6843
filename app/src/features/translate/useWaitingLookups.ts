import { listWaitingLookups, storeLookupResult } from '@flashcard/core/collection/lookup/lookupHistory';
import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../services/appServices';
import { useCollection } from '../profile/profileContext';
import { useTranslate } from './useTranslate';

/** Runs the lookups that were submitted offline, each time the connection returns. */
export function useWaitingLookups(): void {
  const collection = useCollection();
  const translate = useTranslate();
  useQuery({
    queryKey: ['waitingLookups'],
    enabled: useIsOnline(),
    retry: true,
    async queryFn({ signal }) {
      const lookups = await collection.read(listWaitingLookups);
      for (const { key, request } of lookups) {
        const result = await translate(request, { signal });
        await collection.write((transaction) => storeLookupResult(transaction, key, result));
      }
      return lookups.length;
    },
  });
}
