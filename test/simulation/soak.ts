// `npm run soak -- --runs N [--seed FIRST_SEED] [--store memory|postgres]`
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { storeKinds } from '../support/server';
import { openSyncServer } from '../support/syncServer';
import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL_RUNS = 100;

const optionsSchema = z.object({
  runs: z.coerce.number().int().positive().default(1000),
  seed: z.coerce.number().int().min(0).default(1),
  store: z.enum(storeKinds).default('memory'),
});

const { values } = parseArgs({
  options: { runs: { type: 'string' }, seed: { type: 'string' }, store: { type: 'string' } },
});
const options = optionsSchema.safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}

const { runs: runCount, seed: firstSeed, store: storeKind } = options.data;
const syncServer = await openSyncServer(storeKind);
let faultCount = 0;
for (let completedCount = 1; completedCount <= runCount; completedCount++) {
  await runSimulation(syncServer, firstSeed + completedCount - 1).catch((error: Error) => {
    faultCount++;
    // Only the first fault is printed with its steps.
    console.error(faultCount === 1 ? error : error.message.split('\n')[0]);
  });
  if (completedCount % PROGRESS_INTERVAL_RUNS === 0 || completedCount === runCount) {
    console.log(`${completedCount} runs, ${faultCount} with a fault`);
  }
}
await syncServer.close();
if (faultCount > 0) process.exitCode = 1;
