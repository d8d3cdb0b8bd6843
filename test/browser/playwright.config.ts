import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContextOptions } from './support/browserOptions';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.ts',
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneContextOptions, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
