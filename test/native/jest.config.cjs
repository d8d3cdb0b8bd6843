const { resolve } = require('node:path');

/** These packages publish CommonJS, so Babel need not process them. */
const UNTRANSFORMED_PACKAGES = [
  '@babel',
  '@photostructure',
  '@tanstack',
  '@testing-library',
  'i18next',
  'react',
  'react-hook-form',
  'react-test-renderer',
  'zod',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(${UNTRANSFORMED_PACKAGES.join('|')})/`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 300_000 };
