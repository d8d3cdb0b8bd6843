import { useQuery } from '@tanstack/react-query';
import { useIsOnline, useServices } from '../../../services/appServices';
import { fetchCatalogue } from '../../../services/wordlistClient';

const CATALOGUE_STALE_MS = 60_000;

export function useCatalogue() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['wordlists'],
    queryFn: () => fetchCatalogue(api),
    staleTime: CATALOGUE_STALE_MS,
    enabled: useIsOnline(),
  });
}
