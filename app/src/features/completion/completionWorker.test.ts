import { findCard } from '@flashcard/core/collection/cards';
import { queueCardRefresh } from '@flashcard/core/collection/lookup/completionQueue';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { createLookupResult } from '../../../../test/support/lookupResult';
import { ApiError } from '../../services/apiError';
import { startCompletionWorker } from './completionWorker';

let collection;
let cardId;

beforeEach(async () => {
  vi.useFakeTimers();
  collection = await openTestCollection();
  cardId = await addTestCard(collection, {
    wordbookId: await addTestWordbook(collection),
    term: 'ephemeral',
  });
  await collection.write((transaction) => queueCardRefresh(transaction, [cardId]));
});

afterEach(() => vi.useRealTimers());

async function runWorkerForOneHour(translate) {
  onTestFinished(startCompletionWorker({ collection, translate, hasModel: true, onFailure: vi.fn() }));
  await vi.advanceTimersByTimeAsync(3_600_000);
}

test('resumes after the quota has run out', async () => {
  const translate = vi
    .fn()
    .mockResolvedValueOnce(
      createLookupResult({ meanings: ['from the dictionary'], modelStatus: 'quotaExceeded' }),
    )
    .mockResolvedValueOnce(createLookupResult({ meanings: ['from the model'] }));

  await runWorkerForOneHour(translate);

  expect(await collection.read((reader) => findCard(reader, cardId))).toMatchObject({
    meaning: 'from the model',
  });
});

test('does not repeat a request that the server refuses with 400', async () => {
  const translate = vi.fn().mockRejectedValue(new ApiError('http', 400));

  await runWorkerForOneHour(translate);

  expect(translate).toHaveBeenCalledOnce();
});
