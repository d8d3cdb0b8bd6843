import type { Topic } from '@flashcard/core/collection/storage/transaction';
import { createTestClock } from '../support/clock';
import { createSeededRandom } from '../support/random';
import { signInUser } from '../support/server';
import { openSyncDevice } from '../support/syncDevice';
import type { SyncServer } from '../support/syncServer';
import { checkOutcome } from './checkOutcome';
import { createLivelockGuard, runCommand, runStep, type SimulatedDevice, type Simulation } from './steps';

const DEVICE_COUNT = 3;
const INITIAL_COMMAND_COUNT = 8;
const STEP_COUNT = 80;
/** A row can prompt an upload from each device that receives it, so one round is not enough. */
const FINAL_ROUND_COUNT = 3;

async function syncWithoutFaults(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) await device.sync({ onProgress: createLivelockGuard() });
}

async function runSteps(simulation: Simulation): Promise<void> {
  const { devices, random } = simulation;
  // Shared rows come first, so that the steps produce conflicts.
  const firstDevice = random.pickItem(devices);
  for (let index = 0; index < INITIAL_COMMAND_COUNT; index++) await runCommand(simulation, firstDevice);
  await syncWithoutFaults([firstDevice, ...devices]);

  while (simulation.remainingStepCount > 0) await runStep(simulation);

  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    await syncWithoutFaults(devices);
    for (const sendRequest of simulation.lateRequests.splice(0)) await sendRequest();
  }
}

/** Runs the steps that `seed` determines in a new account. Throws on a fault, with the steps in the message. */
export async function runSimulation(syncServer: SyncServer, seed: number): Promise<void> {
  syncServer.clock.time = createTestClock().time;
  const random = createSeededRandom(seed);
  const { user } = await signInUser(syncServer.server, `learner-${seed}`);

  async function openDevice(index: number): Promise<SimulatedDevice> {
    const device = await openSyncDevice(syncServer, user.subject, random.nextInt(0, 2 ** 31));
    const changedTopics = new Set<Topic>();
    device.subscribe(({ topics }) => topics.forEach((topic) => changedTopics.add(topic)));
    return {
      ...device,
      index,
      isSyncing: false,
      knowsTime: true,
      lastOperations: [],
      snapshot: new Map(),
      changedTopics,
    };
  }

  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, (_, index) => openDevice(index)));
  const newDevice = await openDevice(DEVICE_COUNT);
  const simulation: Simulation = {
    syncServer,
    userId: user.id,
    random,
    devices,
    history: new Map(),
    backups: [await syncServer.createBackup(user.id)],
    lateRequests: [],
    remainingStepCount: STEP_COUNT,
    trace: [],
  };
  try {
    await runSteps(simulation);
    await syncWithoutFaults([newDevice]);
    await checkOutcome(simulation.history, devices, newDevice);
  } catch (error) {
    throw new Error([`Seed ${seed}: ${String(error)}`, ...simulation.trace].join('\n  '), { cause: error });
  } finally {
    for (const device of [...devices, newDevice]) await device.close();
    await syncServer.stores.accounts.deleteUser(user.id);
  }
}
