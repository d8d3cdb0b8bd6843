import { findChromium } from '../../support/chromium';

export const launchOptions = { executablePath: findChromium() };

export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  // `page.route` does not see the requests that a service worker answers.
  serviceWorkers: 'block' as const,
};
