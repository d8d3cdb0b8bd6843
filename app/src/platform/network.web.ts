import { proxy } from 'valtio';

/** NetInfo ignores the `online` and `offline` events in browsers that have `navigator.connection`. */
export function createNetworkState(): { isOnline: boolean } {
  const network = proxy({ isOnline: navigator.onLine });
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => {
      network.isOnline = navigator.onLine;
    });
  }
  return network;
}
