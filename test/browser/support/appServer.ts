import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createEmptyDatabase } from '../../support/postgres';
import { DEV_WEB_APP_DIRECTORY } from './exportWebApp';

/** Runs the dev server on a throwaway PostgreSQL database, serving the API and the web build on one origin. */
export async function startAppServer(environment: Record<string, string> = {}) {
  const database = await createEmptyDatabase();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: new URL('../../..', import.meta.url),
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATABASE_URL: database.url,
      WEB_APP_DIR: DEV_WEB_APP_DIRECTORY,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
    await database.drop();
  }

  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('API: ')) return { origin: line.slice('API: '.length), stop: stopServer };
  }
  await stopServer();
  throw new Error(`dev/server.ts exited with code ${child.exitCode} before listening`);
}
