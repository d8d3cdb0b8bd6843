import { expect, test } from 'vitest';
import { configSchema, databaseUrlSchema, parseEnvironment } from './config';

test('defaults to loopback, with no trusted proxy, origin or client id', () => {
  expect(parseEnvironment(configSchema, {})).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: [],
    CORS_ORIGINS: [],
    GOOGLE_CLIENT_IDS: [],
  });
});

test('treats an empty variable as unset', () => {
  expect(parseEnvironment(configSchema, { PORT: '' }).PORT).toBe(3000);
});

test('splits a list at commas', () => {
  expect(parseEnvironment(configSchema, { TRUST_PROXY: '10.0.0.0/8, ::1' }).TRUST_PROXY).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['HOST', 'http://localhost'],
  ['LOG_LEVEL', 'verbose'],
  ['GOOGLE_CLIENT_IDS', 'web,,ios'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://app.example.com/'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT', '0'],
  ['DICTIONARY_DIR', import.meta.filename],
  ['WORDLIST_DIR', `${import.meta.filename}/missing`],
])('names %s when it is invalid (case %#)', (name, value) => {
  expect(() => parseEnvironment(configSchema, { [name]: value })).toThrow(new RegExp(`^${name}: .+$`));
});

test('does not repeat the value of an invalid variable', () => {
  const schema = configSchema.extend({ DATABASE_URL: databaseUrlSchema });
  expect(() => parseEnvironment(schema, { DATABASE_URL: 'mysql://app:secret@localhost/app' })).toThrow(
    new Error('DATABASE_URL: Expected a URL such as postgres://user:password@localhost/flashcards'),
  );
});
