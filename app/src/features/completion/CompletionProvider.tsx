import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useIsOnline } from '../../services/appServices';
import { useCollection } from '../profile/profileContext';
import type { LookupFailure } from '../translate/lookupFailure';
import { useTranslate } from '../translate/useTranslate';
import { startCompletionWorker } from './completionWorker';
import { useCapabilities } from './useCapabilities';

const FailureContext = createContext<LookupFailure | null>(null);
const PauseContext = createContext<(isPaused: boolean) => void>(() => undefined);

/** Runs the card completion queue while the app is online. */
export function CompletionProvider({ children }: { children: ReactNode }) {
  const collection = useCollection();
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const hasModel = useCapabilities().data?.hasModel ?? false;
  const [isPaused, setIsPaused] = useState(false);
  const [failure, setFailure] = useState<LookupFailure | null>(null);

  useEffect(() => {
    if (!isOnline || isPaused) return undefined;
    return startCompletionWorker({ collection, translate, hasModel, onFailure: setFailure });
  }, [collection, translate, hasModel, isOnline, isPaused]);

  return (
    <PauseContext value={setIsPaused}>
      <FailureContext value={isOnline ? failure : 'offline'}>{children}</FailureContext>
    </PauseContext>
  );
}

/** Why the queue is waiting, or null. */
export function useCompletionFailure(): LookupFailure | null {
  return useContext(FailureContext);
}

export function useCompletionPause(isPaused: boolean): void {
  const setIsPaused = useContext(PauseContext);
  useEffect(() => {
    setIsPaused(isPaused);
    return () => setIsPaused(false);
  }, [isPaused, setIsPaused]);
}
