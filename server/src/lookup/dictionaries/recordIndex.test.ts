import { expect, test } from 'vitest';
import { indexRecords } from './recordIndex';

const lines = Array.from({ length: 20_000 }, (_, index) => `键${index % 7000} ${index}`);
const bytes = Buffer.from(lines.join('\n'));
const format = {
  parse: (start, end) => bytes.toString('utf8', start, end),
  getKeys: (line) => [line.split(' ')[0]],
};

test('a key finds its records in file order', async () => {
  const index = await indexRecords(bytes, format);
  expect(index.find('键5999')).toEqual(['键5999 5999', '键5999 12999', '键5999 19999']);
  expect(index.find('键0', 2)).toEqual(['键0 0', '键0 7000']);
});

test('absent keys are not found', async () => {
  expect(lines.filter((await indexRecords(bytes, format)).has)).toEqual([]);
});

test('indexing yields to the event loop', async () => {
  const events = [];
  setImmediate(() => events.push('other work'));
  await indexRecords(bytes, format);
  expect(events).toEqual(['other work']);
});
