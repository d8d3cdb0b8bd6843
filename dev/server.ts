// `npm run dev:server`: the API alone.
import { exitWithError } from '@flashcard/server/runServer';
import { readDevConfig, runDevServer } from './runDevServer';

async function main() {
  const server = await runDevServer(readDevConfig());
  console.log(`API: ${server.listeningOrigin}`);
}

main().catch(exitWithError);
