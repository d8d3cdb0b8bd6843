import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const DEV_WEB_APP_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Makes an optimised web build that calls the API on its own origin. `dev` has the test user; `app` is production. */
export async function exportWebApp(
  workspace: 'app' | 'dev',
  outputDirectory: string,
  environment: Record<string, string> = {},
) {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: new URL(`../../../${workspace}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '', ...environment },
  });
}
