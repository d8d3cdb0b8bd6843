import { findChromium } from '../../support/chromium';

const DISABLED_FEATURES = [
  // Each of these starts a renderer process for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list, of which these affect input, navigation and network use.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'AimEnabled',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
};

export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  // `page.route` does not see the requests that a service worker answers.
  serviceWorkers: 'block' as const,
};
