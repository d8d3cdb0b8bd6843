import { expect, test } from 'vitest';
import { parseWholeNumber } from './parseWholeNumber';

test.each(['25', ' 25 ', '２５', '٢٥', '۲۵'])('parses %j as 25', (text) => {
  expect(parseWholeNumber(text)).toBe(25);
});

test.each(['', '2.5', '-1', '1e2'])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
