import { proxy, subscribe } from 'valtio';

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  /** Present where another instance of the app, such as a second browser tab, can write the store. */
  onExternalChange?(key: string, listener: () => void): void;
}

/** A valtio store that is loaded from `store` and saved to it on every change. */
export function createPersistedState<State extends object>(
  store: KeyValueStore,
  key: string,
  defaults: State,
): State {
  const readStored = () => JSON.parse(store.getItem(key) ?? '{}') as Partial<State>;
  const state = proxy({ ...defaults, ...readStored() });
  subscribe(state, () => store.setItem(key, JSON.stringify(state)));
  store.onExternalChange?.(key, () => Object.assign(state, readStored()));
  return state;
}
