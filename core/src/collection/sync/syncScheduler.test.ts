import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { createCardRow } from '../../../../test/support/syncRows';
import { HOUR_MS } from '../../schedule/studyDay';
import { initialPosition } from '../../sync/protocol';
import { mergeIncomingRows } from './mergeIncomingRows';
import { startSyncScheduler } from './syncScheduler';

const response = { next: initialPosition, remaining: 0, serverTime: 0, rows: {}, rejected: [] };

let collection, backend, statuses, scheduler;
beforeEach(async () => {
  vi.useFakeTimers();
  collection = await openTestCollection();
  backend = { push: vi.fn().mockResolvedValue(response), pull: vi.fn().mockResolvedValue(response) };
  statuses = [];
  scheduler = startSyncScheduler({ collection, backend, onStatus: (status) => statuses.push(status) });
  await vi.advanceTimersByTimeAsync(0);
});
afterEach(async () => {
  await scheduler.stop();
  vi.useRealTimers();
});

/** Starts a run whose pull takes ten seconds unless it is aborted. */
async function startSlowRun() {
  backend.pull.mockClear().mockImplementationOnce(
    (_, signal) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, 10_000, response);
        signal.addEventListener('abort', reject);
      }),
  );
  void scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(0);
}

test('syncs once on start', async () => {
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(backend.pull).toHaveBeenCalledOnce();
  expect(statuses.map(({ state }) => state)).toEqual(['syncing', 'syncing', 'idle']);
});

test('edits in quick succession share one push', async () => {
  await addTestWordbook(collection, { name: 'GRE' });
  await vi.advanceTimersByTimeAsync(1000);
  await addTestWordbook(collection, { name: 'JLPT' });
  await vi.advanceTimersByTimeAsync(1000);
  expect(backend.push.mock.calls.map(([request]) => request.rows.wordbook.length)).toEqual([2]);
});

test('rows restored from a backup are pushed', async () => {
  await collection.write((transaction) =>
    mergeIncomingRows(transaction, 'card', [createCardRow()], 'backup'),
  );
  await vi.advanceTimersByTimeAsync(2000);
  expect(backend.push).toHaveBeenCalledOnce();
});

test('requests during a run lead to one more run after it', async () => {
  await startSlowRun();
  void scheduler.requestSync();
  void scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(9000);
  expect(backend.pull).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(backend.pull).toHaveBeenCalledTimes(2);
});

test('the collection accepts a write during a request, and the write is then pushed', async () => {
  await startSlowRun();
  await addTestWordbook(collection);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(backend.push).toHaveBeenCalledOnce();
});

test('stop aborts the request and prevents further runs and statuses', async () => {
  await startSlowRun();
  statuses.length = 0;
  await scheduler.stop();
  await addTestWordbook(collection);
  await scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect([backend.pull.mock.calls.length, backend.push.mock.calls.length, statuses]).toEqual([1, 0, []]);
});

describe('after a failure', () => {
  const error = new Error('offline');
  const getRetrySeconds = () =>
    statuses.filter(({ state }) => state === 'failed').map(({ retryDelayMs }) => retryDelayMs / 1000);
  beforeEach(async () => {
    backend.pull.mockClear().mockRejectedValue(error);
    await scheduler.requestSync();
  });

  test('the status carries the error', () => {
    expect(statuses.at(-1)).toEqual({ state: 'failed', error, retryDelayMs: 30_000 });
  });

  test('retries back off from 30 seconds to 10 minutes', async () => {
    await vi.advanceTimersByTimeAsync((30 + 60 + 120 + 240 + 480 + 600) * 1000);
    expect(getRetrySeconds()).toEqual([30, 60, 120, 240, 480, 600, 600]);
  });

  test('an edit does not shorten the backoff', async () => {
    await addTestWordbook(collection);
    await vi.advanceTimersByTimeAsync(29_000);
    expect(backend.push).not.toHaveBeenCalled();
  });

  test('a success resets the backoff', async () => {
    backend.pull.mockResolvedValueOnce(response);
    await scheduler.requestSync();
    await scheduler.requestSync();
    expect(getRetrySeconds()).toEqual([30, 30]);
  });

  test('the retry uses smaller batches', async () => {
    await scheduler.requestSync();
    expect(backend.pull.mock.calls.map(([request]) => request.limit)).toEqual([2000, 100]);
  });
});
