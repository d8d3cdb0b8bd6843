import assert from 'node:assert/strict';
import { CollectionError } from '@flashcard/core/collection/errors';
import type { Operation, Topic } from '@flashcard/core/collection/storage/transaction';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { MAX_BATCH_ROWS, UnknownMarkError } from '@flashcard/core/sync/protocol';
import type { SeededRandom } from '../support/random';
import type { SyncDevice } from '../support/syncDevice';
import type { RestoreBackup, SyncServer } from '../support/syncServer';
import { defineAction, pickAction } from './actions';
import { listCommands } from './commands';
import { createFaultyBackend, SimulatedNetworkError, type Network } from './faultyBackend';
import { recordCommand, type History } from './history';
import { refreshSnapshot, type Snapshot } from './snapshot';

const CLOCK_SKEWS_MS = [0, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 400 * DAY_MS];
const ROW_LIMITS = [2, 5, MAX_BATCH_ROWS, MAX_BATCH_ROWS];
const CONCURRENT_STEP_PROBABILITY = 0.15;
const MAX_REQUESTS_PER_SYNC = 1000;

export interface SimulatedDevice extends SyncDevice {
  index: number;
  isSyncing: boolean;
  /** Whether the device's last response told it the offset of its present clock. */
  knowsTime: boolean;
  lastOperations: Operation[];
  /** The rows after the device's last command, and the kinds that it has reported as changed since. */
  snapshot: Snapshot;
  changedTopics: Set<Topic>;
}

export interface Simulation extends Pick<Network, 'lateRequests'> {
  syncServer: SyncServer;
  userId: string;
  random: SeededRandom;
  devices: SimulatedDevice[];
  history: History;
  backups: RestoreBackup[];
  remainingStepCount: number;
  /** One line per step, printed after a fault. */
  trace: string[];
}

export async function runCommand(simulation: Simulation, device: SimulatedDevice): Promise<void> {
  const { random, syncServer, history, trace } = simulation;
  syncServer.clock.time += MINUTE_MS;
  const origin = { deviceIndex: device.index, time: device.knowsTime ? syncServer.clock.time : null };
  try {
    await device.write(async (transaction) => {
      const context = {
        transaction,
        random,
        uniqueText: `text ${trace.length}`,
        lastOperations: device.lastOperations,
      };
      const command = pickAction(random, await listCommands(context));
      trace.push(`device ${device.index}: ${command.name}`);
      const before = await refreshSnapshot(transaction, device.snapshot, device.changedTopics);
      await command.execute();
      device.snapshot = await refreshSnapshot(transaction, before, transaction.changedTopics);
      recordCommand(history, before, device.snapshot, origin);
      device.lastOperations = transaction.operations;
    });
    device.changedTopics.clear();
  } catch (error) {
    // A duplicate name or term is refused, and nothing is written.
    if (!(error instanceof CollectionError)) throw error;
  }
}

/** An `onProgress` listener that ends a sync run that would never end by itself. */
export function createLivelockGuard(): () => void {
  let requestCount = 0;
  return () => assert(++requestCount < MAX_REQUESTS_PER_SYNC, 'Livelock: a sync run does not end');
}

async function syncWithFaults(simulation: Simulation, device: SimulatedDevice): Promise<void> {
  const { random, lateRequests, syncServer, trace } = simulation;
  if (device.isSyncing) return;
  let transitMs = 0;
  async function runConcurrentSteps() {
    const sentAt = syncServer.clock.time;
    while (simulation.remainingStepCount > 0 && random.nextFloat() < CONCURRENT_STEP_PROBABILITY) {
      await runStep(simulation);
    }
    transitMs = syncServer.clock.time - sentAt;
  }
  const checkLivelock = createLivelockGuard();
  device.isSyncing = true;
  try {
    await device.sync({
      backend: createFaultyBackend(device.backend, { random, lateRequests, runConcurrentSteps }),
      rowLimit: random.pickItem(ROW_LIMITS),
      onProgress() {
        checkLivelock();
        device.knowsTime = transitMs === 0;
      },
    });
    trace.push(`device ${device.index}: sync ended`);
  } catch (error) {
    // A second restore during one run fails the run, and the next run recovers.
    if (!(error instanceof SimulatedNetworkError || error instanceof UnknownMarkError)) throw error;
    trace.push(`device ${device.index}: ${error.message}`);
  }
  device.isSyncing = false;
}

export async function runStep(simulation: Simulation): Promise<void> {
  const { random, syncServer, userId, backups, lateRequests } = simulation;
  const device = random.pickItem(simulation.devices);
  const step = pickAction(random, [
    defineAction('command', 55, () => runCommand(simulation, device)),
    defineAction(`device ${device.index}: sync`, 28, () => syncWithFaults(simulation, device)),
    defineAction('deliver a late request', 5, async () => {
      const [sendRequest] = lateRequests.splice(random.nextInt(0, lateRequests.length), 1);
      await sendRequest?.();
    }),
    defineAction(`device ${device.index}: set the clock`, 3, async () => {
      device.clock.skewMs = random.pickItem(CLOCK_SKEWS_MS);
      device.knowsTime = false;
    }),
    defineAction('wait 35 days and purge the server', 4, async () => {
      syncServer.clock.time += 35 * DAY_MS;
      await syncServer.stores.sync.purgeDeletedRows(syncServer.clock.time);
    }),
    defineAction('back up the server', 3, async () => backups.push(await syncServer.createBackup(userId))),
    defineAction('restore the server', 2, () => random.pickItem(backups)()),
  ]);
  simulation.remainingStepCount--;
  simulation.trace.push(step.name);
  await step.execute();
}
