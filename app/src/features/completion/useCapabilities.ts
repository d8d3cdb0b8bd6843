import { queryOptions, useQuery } from '@tanstack/react-query';
import { useIsOnline, useServices } from '../../services/appServices';
import type { Translator } from '../../services/translator';

const CAPABILITIES_STALE_MS = 10 * 60_000;

export function getCapabilitiesQuery(translator: Translator) {
  return queryOptions({
    queryKey: ['capabilities'],
    queryFn: () => translator.getCapabilities(),
    staleTime: CAPABILITIES_STALE_MS,
  });
}

/** Whether the server has a model, and which dictionaries it uses. */
export function useCapabilities() {
  return useQuery({ ...getCapabilitiesQuery(useServices().translator), enabled: useIsOnline() });
}
