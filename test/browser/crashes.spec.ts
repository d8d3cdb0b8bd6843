import { startSentryReceiver } from '../support/sentryReceiver';
import { clickButton, getButton, getText, openApp, openTab, saveWord } from './support/actions';
import { SENTRY_ORIGIN } from './support/exportWebApp';
import { expect } from './support/fixtures';
import { test as base } from './support/productionFixtures';

const test = base.extend({
  receiver: [
    async ({ page }, use) => {
      const receiver = await startSentryReceiver();
      await page.route(`${SENTRY_ORIGIN}/**`, (route) =>
        route.continue({ url: route.request().url().replace(SENTRY_ORIGIN, `http://${receiver.host}`) }),
      );
      await use(receiver);
      await receiver.stop();
    },
    { auto: true },
  ],
});

/** Makes Settings throw while it formats a percentage. The message quotes a card, the URL and the session. */
async function crashSettings(page) {
  await page.evaluate(() => {
    const { toLocaleString } = Number.prototype;
    window.isFormatterBroken = true;
    Object.assign(Number.prototype, {
      toLocaleString(language, options) {
        if (window.isFormatterBroken && options?.style === 'percent') {
          throw new RangeError(`ephemeral\n    at ephemeral (${location.href}:1:2) ${localStorage.session}`);
        }
        return toLocaleString.call(this, language, options);
      },
    });
  });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Something went wrong')).toBeVisible();
}

test('a crashed screen leads back to Home', async ({ page }) => {
  await openApp(page);
  await saveWord(page, 'ephemeral');
  await crashSettings(page);

  await clickButton(page, 'Go to Home');

  await expect(getButton(page, /^My words 1 card/)).toBeVisible();
  await expect(getText(page, 'Something went wrong')).toBeHidden();
});

test('Retry renders a crashed screen again', async ({ page }) => {
  await openApp(page);
  await crashSettings(page);
  await page.evaluate(() => (window.isFormatterBroken = false));

  await clickButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a crash is reported with no identity, token, query or card text', async ({ page, receiver }) => {
  await openApp(page, '/translate?q=ephemeral');
  await saveWord(page, 'ephemeral');
  const guestToken = await page.evaluate(() => JSON.parse(localStorage.session).guestToken);

  await crashSettings(page);

  await expect.poll(receiver.getEvents).toMatchObject([{ exception: { values: [{ type: 'RangeError' }] } }]);
  const [event] = receiver.getEvents();
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(event).not.toHaveProperty('user');
  expect(event.sdk.settings.infer_ip).toBe('never');
  expect(JSON.stringify(receiver.requests)).not.toContain('ephemeral');
  expect(JSON.stringify(receiver.requests)).not.toContain(guestToken);
});

test('an unhandled rejection is reported', async ({ page, receiver }) => {
  await openApp(page);

  await page.evaluate(() => {
    const options = { promise: Promise.resolve(), reason: new TypeError() };
    window.dispatchEvent(new PromiseRejectionEvent('unhandledrejection', options));
  });

  await expect
    .poll(receiver.getEvents)
    .toMatchObject([{ exception: { values: [{ type: 'TypeError', mechanism: { handled: false } }] } }]);
});

// The `page` fixture fails the test on an uncaught error.
test('a failure to send a report is silent', async ({ page }) => {
  await page.route(`${SENTRY_ORIGIN}/**`, (route) => route.abort());
  await openApp(page);

  await Promise.all([page.waitForEvent('requestfailed'), crashSettings(page)]);
  await saveWord(page, 'ephemeral');

  await expect(page.locator('[data-sonner-toast]')).toHaveCount(0);
});

test('the Sentry SDK is not loaded before an error', async ({ page }) => {
  await openApp(page);
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});
