import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

function resolveProjectPath(path: string) {
  return fileURLToPath(new URL(`../../../${path}`, import.meta.url));
}

export const DEV_WEB_APP_DIRECTORY = resolveProjectPath('dev/dist');
/** Not app/dist, so that `npm start` never serves a build with the settings below. */
export const PRODUCTION_WEB_APP_DIRECTORY = resolveProjectPath('app/.expo/test-dist');

export const SENTRY_ORIGIN = 'http://sentry.invalid';
export const GOOGLE_CLIENT_ID = 'test-client-id';

export async function buildServiceWorker(exportDirectory: string) {
  await runCommand(process.execPath, [resolveProjectPath('app/buildServiceWorker.js'), exportDirectory]);
}

/** Makes an optimised web build that calls the API on its own origin. `dev` has the test user; `app` is production. */
export async function exportWebApp(
  workspace: 'app' | 'dev',
  outputDirectory: string,
  environment: Record<string, string> = {},
) {
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: resolveProjectPath(workspace),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: '',
      EXPO_PUBLIC_SENTRY_DSN: '',
      ...environment,
    },
  });
  if (workspace === 'app') await buildServiceWorker(outputDirectory);
}
