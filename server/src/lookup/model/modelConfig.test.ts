import { expect, test } from 'vitest';
import { readModelConfig } from './modelConfig';

const environment = { MODEL_URL: 'http://127.0.0.1:11434/v1', MODEL_NAME: 'example' };

test('an empty MODEL_URL disables the model', () => {
  expect(readModelConfig({ ...environment, MODEL_URL: '' })).toBeNull();
});

test('only MODEL_URL and MODEL_NAME are required', () => {
  expect(readModelConfig(environment)).toEqual({
    url: environment.MODEL_URL,
    name: 'example',
    apiKey: null,
    concurrency: 2,
    timeoutMs: 15_000,
  });
});

test.each([
  ['MODEL_NAME', ''],
  ['MODEL_URL', 'localhost:11434/v1'],
  ['MODEL_URL', 'http://127.0.0.1:11434'],
  ['MODEL_CONCURRENCY', '0'],
  ['MODEL_TIMEOUT_MS', 'long'],
])('names the invalid variable %s="%s"', (name, value) => {
  expect(() => readModelConfig({ ...environment, [name]: value })).toThrow(`${name}: `);
});
