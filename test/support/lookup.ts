import type { LookupRequest, LookupResult } from '@flashcard/core/model/lookup';
import { openDictionaries } from '@flashcard/server/lookup/dictionaries/openDictionaries';
import { createLookupService } from '@flashcard/server/lookup/lookupService';
import { createLanguageModel, type ModelCall } from '@flashcard/server/lookup/model/languageModel';
import type { ModelConfig } from '@flashcard/server/lookup/model/modelConfig';
import { getQuotaCounters, type QuotaOwner } from '@flashcard/server/lookup/quota/quotaCounters';
import { getQuotaDay } from '@flashcard/server/lookup/quota/quotaStore';
import { onTestFinished } from 'vitest';
import { createMemoryEntryCache } from '../../dev/serverStandIns/memoryEntryCache';
import { createMemoryQuotaStore } from '../../dev/serverStandIns/memoryQuotaStore';
import { createTestClock } from './clock';
import { ephemeralEntry, startScriptedModel, type ModelHandler } from './scriptedModel';

export const ephemeralRequest: LookupRequest = { query: 'ephemeral', sourceLang: 'en', targetLang: 'ja' };
const defaultOwner: QuotaOwner = { kind: 'user', id: 'first', address: '192.0.2.1' };
export const otherOwner: QuotaOwner = { ...defaultOwner, id: 'second' };

/** A valid reply that is suspended before `field` until `resume` is called. */
export function createPausedReply(field: keyof typeof ephemeralEntry) {
  let resume: () => void;
  const until = new Promise<void>((resolve) => (resume = resolve));
  return {
    reply: { content: ephemeralEntry, pause: { before: `"${field}"`, until } },
    resume: () => resume(),
  };
}

/** The lookup service on the bundled dictionaries and a scripted model, for the current test. */
export async function createLookupFixture(
  selectReply: ModelHandler = () => ({ content: ephemeralEntry }),
  configOverrides: Partial<ModelConfig> = {},
) {
  const modelServer = await startScriptedModel(selectReply);
  onTestFinished(modelServer.close);
  const clock = createTestClock();
  const quota = createMemoryQuotaStore();
  const entryCache = createMemoryEntryCache();
  const dictionaries = await openDictionaries();
  const config = { ...modelServer.config, ...configOverrides };
  const model = createLanguageModel({ config, quota, getTime: () => clock.time });
  const service = createLookupService({ dictionaries, model, entryCache });
  const loggedErrors: unknown[] = [];

  function createCall(overrides: Partial<ModelCall> = {}): ModelCall {
    return {
      quotaOwner: defaultOwner,
      isBackground: false,
      signal: new AbortController().signal,
      logError: (error) => loggedErrors.push(error),
      ...overrides,
    };
  }

  function lookUp(request: Partial<LookupRequest> = {}, call: Partial<ModelCall> = {}) {
    return service.lookUp({ ...ephemeralRequest, ...request }, createCall(call));
  }

  function startStream(request: Partial<LookupRequest> = {}, call: Partial<ModelCall> = {}) {
    const controller = new AbortController();
    const snapshots: LookupResult[] = [];
    const result = service.lookUp(
      { ...ephemeralRequest, ...request },
      createCall({ ...call, signal: controller.signal }),
      (snapshot) => snapshots.push(snapshot),
    );
    return { snapshots, result, abort: () => controller.abort() };
  }

  /** Consumes up to `maxCount` units of quota and returns how many were available. */
  async function consumeQuota(maxCount = Infinity, owner = defaultOwner) {
    const counters = getQuotaCounters(owner, false);
    let count = 0;
    while (count < maxCount && (await quota.consume(getQuotaDay(clock.time), counters))) count++;
    return count;
  }

  const { result: dictionaryResult } = await dictionaries.lookUp(ephemeralRequest);
  const parts = { modelServer, model, service, entryCache, quota, clock };
  return { ...parts, dictionaryResult, loggedErrors, createCall, lookUp, startStream, consumeQuota };
}
