import * as Sentry from '@sentry/react-native';
import { startErrorReporting } from '../../app/src/platform/errorReporting';
import { takeNativeRequest } from './support/nativeFetch';

// The SDK starts intervals, some at import, which would keep the test process alive.
jest.mock('@sentry/react-native', () => {
  jest.spyOn(globalThis, 'setInterval');
  return jest.requireActual('@sentry/react-native');
});
afterAll(() => setInterval.mock.results.forEach(({ value: timer }) => clearInterval(timer)));

// Replaces React Native's own handler, which ends the app after a fatal error.
ErrorUtils.setGlobalHandler(jest.fn());

async function receiveReport() {
  const request = await takeNativeRequest();
  request.sendResponse(200, []);
  return { request, event: JSON.parse(request.body.split('\n')[2]) };
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  Sentry.getCurrentScope().setClient(undefined);
});

test('Sentry is off without a DSN', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';
  startErrorReporting();
  expect(Sentry.getClient()).toBeUndefined();
});

test('an uncaught error is reported as fatal', async () => {
  startErrorReporting();

  ErrorUtils.getGlobalHandler()(new TypeError(), true);

  const { event } = await receiveReport();
  expect(event).toMatchObject({ level: 'fatal', exception: { values: [{ type: 'TypeError' }] } });
  await Sentry.flush();
});

test('a report has no identity, breadcrumb or message', async () => {
  const reportError = startErrorReporting();
  Sentry.setUser({ id: 'secret installation id' });
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/translate?q=secret' } });

  reportError(new Error('secret card text', { cause: new Error('secret token') }));

  const { request, event } = await receiveReport();
  expect(JSON.stringify(request)).not.toContain('secret');
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('a failure to send is silent and does not stop later reports', async () => {
  const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method));
  const reportError = startErrorReporting();

  reportError(new TypeError());
  (await takeNativeRequest()).failRequest();
  reportError(new RangeError());

  expect((await receiveReport()).event.exception.values[0].type).toBe('RangeError');
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
