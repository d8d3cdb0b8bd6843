import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openSyncServer } from '../support/syncServer';
import { runSimulation } from './runSimulation';

describe.each([
  { storeKind: 'memory', firstSeed: 1, runCount: 25 },
  { storeKind: 'postgres', firstSeed: 101, runCount: 5 },
])('three devices on the $storeKind store', ({ storeKind, firstSeed, runCount }) => {
  let syncServer;
  beforeAll(async () => {
    syncServer = await openSyncServer(storeKind);
  });
  afterAll(() => syncServer.close());

  test.each(Array.from({ length: runCount }, (_, index) => firstSeed + index))(
    'converge and lose nothing with seed %i',
    async (seed) => {
      await expect(runSimulation(syncServer, seed)).resolves.toBeUndefined();
    },
  );
});
