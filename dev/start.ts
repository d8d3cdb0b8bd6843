// `npm run dev`: the API in this process, and Expo's dev server as its child.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { exitWithError } from '@flashcard/server/runServer';
import { chooseLanAddress } from './lanAddress';
import { readDevConfig, runDevServer } from './runDevServer';

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  // Headless mode skips Expo's debugger download and network discovery, but also its QR code and key commands.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  // Expo otherwise writes a tsconfig.json into this directory.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Expo would offer another port, which the API's CORS list does not allow. */
async function assertAppPortIsFree(port: number) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `APP_PORT: port ${port} is in use; stop the other process or set APP_PORT to a free port`
        : `APP_PORT: ${error.message}`,
    );
  });
  await once(probe.close(), 'close');
}

/** Ties Expo's lifetime to this process: when either exits, so does the other. */
function runExpo(options: string[], environment: Record<string, string>) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', ...options], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...expoEnvironment, ...environment },
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

async function main() {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const config = readDevConfig();
  const publicHost = lan ? (config.LAN_ADDRESS ?? chooseLanAddress(networkInterfaces())) : 'localhost';
  const appUrl = `http://${publicHost}:${config.APP_PORT}`;

  await assertAppPortIsFree(config.APP_PORT);
  const server = await runDevServer({
    ...config,
    HOST: lan ? '0.0.0.0' : '127.0.0.1',
    CORS_ORIGINS: [...config.CORS_ORIGINS, appUrl],
  });
  const apiUrl = `http://${publicHost}:${new URL(server.listeningOrigin).port}`;
  console.log(`API: ${apiUrl}\nApp: ${appUrl}`);

  runExpo([lan ? '--lan' : '--localhost', '--port', String(config.APP_PORT)], {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  });
}

main().catch(exitWithError);
