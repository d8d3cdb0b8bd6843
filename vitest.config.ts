import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app}/src/**/*.test.ts', '{dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
