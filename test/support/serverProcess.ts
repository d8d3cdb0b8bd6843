import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** The line of the dev entry, or Fastify's own in production. */
const LISTENING_PATTERN = /(?:API:|Server listening at) (http:\/\/[\w.]+:\d+)/;

export const DEV_SERVER_ARGUMENTS = ['--import', 'tsx', 'dev/server.ts'];

/**
 * Runs an entry point on a free loopback port, with no setting but those in `environment`.
 * Rejects with the process's stderr if it exits before it listens.
 */
export async function startServerProcess(nodeArguments: string[], environment: Record<string, string> = {}) {
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|USER|PG\w+)$/.test(name),
  );
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...Object.fromEntries(inheritedVariables), PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findOrigin() {
      const listeningOrigin = output.stdout.match(LISTENING_PATTERN)?.[1];
      if (!listeningOrigin) return;
      child.stdout.off('data', findOrigin);
      resolve(listeningOrigin);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output.stderr}`)), reject);
  });

  return {
    origin,
    pid: child.pid,
    output,
    /** Resolves to the exit code, or to null if the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
