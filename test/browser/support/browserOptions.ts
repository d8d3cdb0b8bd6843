import { findChromium } from '../../support/chromium';

export const launchOptions = { executablePath: findChromium() };

export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};
