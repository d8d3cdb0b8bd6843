import { beforeEach, expect, test, vi } from 'vitest';
import { UnknownMarkError } from '../../sync/protocol';
import { createPrefetchingBackend } from './prefetchingBackend';

const PAGE_COUNT = 2;

const readPage = async ({ since }) => ({
  next: { since: since + 1, mark: '' },
  remaining: PAGE_COUNT - since - 1,
});

let pull;
let backend;
beforeEach(() => {
  pull = vi.fn(readPage);
  backend = createPrefetchingBackend({ pull });
});

const pullPage = (since) => backend.pull({ since, mark: '', limit: 1 });
const listRequestedPositions = () => pull.mock.calls.map(([request]) => request.since);

test('requests the next page before the caller does', async () => {
  await pullPage(0);
  expect(listRequestedPositions()).toEqual([0, 1]);
});

test('requests each page once, and none after the last', async () => {
  await pullPage(0);
  expect(await pullPage(1)).toMatchObject({ remaining: 0 });
  expect(listRequestedPositions()).toEqual([0, 1]);
});

test('does not answer another position with the prefetched page', async () => {
  await pullPage(0);
  expect(await pullPage(0)).toMatchObject({ next: { since: 1 } });
});

test('a failed prefetch fails only the pull of its own page', async () => {
  pull.mockImplementationOnce(readPage).mockRejectedValueOnce(new UnknownMarkError());
  await pullPage(0);
  await expect(pullPage(1)).rejects.toThrow(UnknownMarkError);
});

test('requests a page again after its prefetch failed', async () => {
  pull.mockImplementationOnce(readPage).mockRejectedValueOnce(new Error('timeout'));
  await pullPage(0);
  await pullPage(1).catch(() => undefined);
  expect(await pullPage(1)).toMatchObject({ remaining: 0 });
});
