import { findStoredLookup, recordLookup } from '@flashcard/core/collection/lookup/lookupHistory';
import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import type { LookupRequest, LookupResult } from '@flashcard/core/model/lookup';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/appServices';
import { useCompletionPause } from '../completion/CompletionProvider';
import { useCapabilities } from '../completion/useCapabilities';
import { useCollection } from '../profile/profileContext';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { classifyError, classifyResult, isFinalResult, type LookupFailure } from './lookupFailure';
import { useTranslate } from './useTranslate';

export interface Lookup {
  request: LookupRequest;
  /** Whatever has arrived. It stays on screen after a failure. */
  result: LookupResult | null;
  isLoading: boolean;
  failure: LookupFailure | null;
}

/** The lookup shown on the Translate screen: from the cache if possible, otherwise streamed. */
export function useLookup() {
  const { network } = useServices();
  const collection = useCollection();
  const runWrite = useWrite();
  const translate = useTranslate();
  const hasModel = useCapabilities().data?.hasModel ?? false;
  const [lookup, setLookup] = useState<Lookup | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  // A card saved early is completed from this lookup's cached result instead of a second request.
  useCompletionPause(lookup?.isLoading ?? false);

  // A lookup submitted offline is run in the background when the connection returns.
  const waitingRequest = lookup?.failure === 'offline' && !lookup.result ? lookup.request : null;
  const { data: answered } = useCollectionQuery(
    ['lookup', waitingRequest],
    ['lookup'],
    async (reader) => waitingRequest && findStoredLookup(reader, waitingRequest),
  );

  async function fetchLookup(
    request: LookupRequest,
    cached: LookupResult | null,
    signal: AbortSignal,
  ): Promise<Lookup> {
    let result = cached;
    function showPartialResult(partial: LookupResult | null) {
      result = partial;
      if (!signal.aborted) setLookup({ request, result, isLoading: true, failure: null });
    }
    showPartialResult(cached);
    try {
      result = await translate(request, { signal, onPartialResult: showPartialResult });
      return { request, result, isLoading: false, failure: classifyResult(result) };
    } catch (error) {
      return { request, result, isLoading: false, failure: classifyError(error, network.isOnline) };
    }
  }

  async function resolveLookup(request: LookupRequest, signal: AbortSignal): Promise<Lookup> {
    const stored = await collection.read((reader) => findStoredLookup(reader, request));
    const cached = stored?.result ?? null;
    const knownRequest = stored?.request ?? request;
    if (network.isOnline && !(cached && isFinalResult(cached, hasModel)))
      return fetchLookup(knownRequest, cached, signal);
    return { request: knownRequest, result: cached, isLoading: false, failure: cached ? null : 'offline' };
  }

  /** If a guessed source language has no such word, the server is asked to find the language instead. */
  async function startLookup(request: LookupRequest, { isSourceGuessed = false } = {}): Promise<void> {
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    let outcome = await resolveLookup(request, signal);
    const isMiss = outcome.result?.meanings.length === 0 || outcome.failure === 'offline';
    if (isMiss && isSourceGuessed) {
      const secondOutcome = await resolveLookup({ ...request, sourceLang: AUTO_LANGUAGE }, signal);
      if (secondOutcome.result?.meanings.length) outcome = secondOutcome;
    }
    if (outcome.result || outcome.failure === 'offline') {
      void runWrite((transaction) => recordLookup(transaction, outcome.request, outcome.result));
    }
    if (!signal.aborted) setLookup(outcome);
  }

  function clearLookup(): void {
    controllerRef.current?.abort();
    setLookup(null);
  }

  const lateResult = waitingRequest && answered?.result;
  const shownLookup =
    lookup && lateResult ? { ...lookup, result: lateResult, failure: classifyResult(lateResult) } : lookup;
  return { lookup: shownLookup, startLookup, clearLookup };
}
