import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/appServices';

/** Binds keys, by their lower-case `KeyboardEvent.key`, while the screen is focused. */
export function useShortcuts(actionsByKey: Record<string, (() => void) | undefined>): void {
  const { subscribeToShortcuts } = useServices();
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((key: string) => {
    actionsByKey[key]?.();
    return actionsByKey[key] !== undefined;
  });
  useEffect(
    () => (isFocused ? subscribeToShortcuts((key) => handleKey(key)) : undefined),
    [isFocused, subscribeToShortcuts],
  );
}
