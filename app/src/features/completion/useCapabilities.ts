import { useQuery } from '@tanstack/react-query';
import { useIsOnline, useServices } from '../../services/appServices';

const CAPABILITIES_STALE_MS = 10 * 60_000;

/** Whether the server has a model, and which dictionaries it uses. */
export function useCapabilities() {
  const { translator } = useServices();
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: () => translator.getCapabilities(),
    staleTime: CAPABILITIES_STALE_MS,
    enabled: useIsOnline(),
  });
}
