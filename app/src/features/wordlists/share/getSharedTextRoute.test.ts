import { expect, test } from 'vitest';
import { getSharedTextRoute } from './getSharedTextRoute';

test.each([
  [200, '/translate'],
  [201, '/new/text'],
])('a text of %i characters opens %s', (length, pathname) => {
  expect(getSharedTextRoute('a'.repeat(length))).toMatchObject({ pathname });
});

test("a browser's quotation marks and link are not looked up", () => {
  expect(getSharedTextRoute('"reticent"\n https://example.com/#:~:text=reticent')).toMatchObject({
    params: { q: 'reticent' },
  });
});

test('an empty share opens Home', () => {
  expect(getSharedTextRoute(' \n')).toBe('/');
});
