import { expect, test } from 'vitest';
import { scrubEvent } from './scrubEvent';

const BUNDLE_FRAME = { filename: 'app:///main.jsbundle', function: 'saveCard', lineno: 1, colno: 420 };

function scrubException(exception) {
  return scrubEvent({ exception: { values: [exception] } }, {}).exception.values[0];
}

test.each(['user', 'request', 'breadcrumbs', 'extra', 'contexts', 'message', 'transaction', 'threads'])(
  'the field %s is removed',
  (field) => {
    expect(scrubEvent({ [field]: 'secret' }, {})).not.toHaveProperty(field);
  },
);

test('an exception keeps its type and frames, but not its message', () => {
  const stacktrace = { frames: [BUNDLE_FRAME] };
  expect(scrubException({ type: 'TypeError', value: 'secret', stacktrace })).toEqual({
    type: 'TypeError',
    stacktrace,
  });
});

test('only the result code of an SQLite message is kept', () => {
  expect(scrubException({ value: 'Error code 1: near "secret": syntax error' }).value).toBe('Error code 1');
});

test('a frame outside the bundles is removed', () => {
  const frames = [{ filename: 'https://example.com/share?text=secret' }];
  expect(scrubException({ stacktrace: { frames } }).stacktrace.frames).toEqual([]);
});

test('message text that was parsed as a function name is removed', () => {
  const frames = [{ ...BUNDLE_FRAME, function: 'a loss' }];
  const exception = scrubException({
    value: 'Invalid term:\nat a loss (idiom:1:420)',
    stacktrace: { frames },
  });
  expect(JSON.stringify(exception)).not.toContain('a loss');
});

test.each([
  ['ERR_INTERNAL_SQLITE_ERROR', 'ERR_INTERNAL_SQLITE_ERROR'],
  ['free text', undefined],
])('the error code %j is tagged as %j', (code, expected) => {
  const originalException = Object.assign(new Error(), { code });
  expect(scrubEvent({}, { originalException }).tags.code).toBe(expected);
});
