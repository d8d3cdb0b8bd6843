import { UnknownMarkError, type SyncBackend } from '@flashcard/core/sync/protocol';
import type { SeededRandom } from '../support/random';

const FAULT_PROBABILITY = 0.06;

export class SimulatedNetworkError extends Error {}

export interface Network {
  random: SeededRandom;
  /** Copies of requests that reach the server at a later step. Their responses are discarded. */
  lateRequests: (() => Promise<unknown>)[];
  /** Lets the learner, other devices and the operator act while a message is in transit. */
  runConcurrentSteps(): Promise<void>;
}

function ignoreUnknownMark(error: unknown): void {
  if (!(error instanceof UnknownMarkError)) throw error;
}

/** Delays, repeats and loses requests, and delays and loses responses. */
export function createFaultyBackend(backend: SyncBackend, network: Network): SyncBackend {
  const isFaultDue = () => network.random.nextFloat() < FAULT_PROBABILITY;

  async function transmitRequest<Response>(sendRequest: () => Promise<Response>): Promise<Response> {
    const sendCopy = () => sendRequest().catch(ignoreUnknownMark);
    await network.runConcurrentSteps();
    if (isFaultDue()) throw new SimulatedNetworkError('The request was lost');
    if (isFaultDue()) {
      network.lateRequests.push(sendCopy);
      throw new SimulatedNetworkError('The request timed out');
    }
    if (isFaultDue()) network.lateRequests.push(sendCopy);
    if (isFaultDue()) await sendCopy();
    const response = await sendRequest();
    await network.runConcurrentSteps();
    if (isFaultDue()) throw new SimulatedNetworkError('The response was lost');
    return response;
  }

  return {
    push: (request) => transmitRequest(() => backend.push(request)),
    pull: (request) => transmitRequest(() => backend.pull(request)),
  };
}
