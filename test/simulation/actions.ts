import type { SeededRandom } from '../support/random';

export interface Action {
  name: string;
  /** Relative frequency; a positive integer. */
  weight: number;
  execute(): Promise<unknown>;
}

export function defineAction(name: string, weight: number, execute: Action['execute']): Action {
  return { name, weight, execute };
}

export function pickAction(random: SeededRandom, actions: Action[]): Action {
  return random.pickItem(actions.flatMap((action) => Array<Action>(action.weight).fill(action)));
}
