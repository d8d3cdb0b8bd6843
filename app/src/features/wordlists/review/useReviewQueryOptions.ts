import { useIsOnline } from '../../../services/appServices';

/** Words under review wait for a connection, are never refetched, and are dropped with their screen. */
export function useReviewQueryOptions() {
  return { enabled: useIsOnline(), staleTime: 'static', gcTime: 0 } as const;
}
