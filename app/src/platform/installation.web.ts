import { proxy } from 'valtio';
import type { Installation } from '../services/installation';

/** Fetching the worker's script fails offline. The next launch tries again. */
const ignoreFetchFailure = () => undefined;

/** A newer worker takes over an open tab only through `applyUpdate`. The first worker needs no reload. */
function reloadWhenWorkerIsReplaced(container: ServiceWorkerContainer): void {
  let hasController = container.controller !== null;
  container.addEventListener('controllerchange', () => {
    if (hasController) location.reload();
    hasController = true;
  });
}

async function watchForUpdates(container: ServiceWorkerContainer, update: Installation['update']) {
  const registration = await container.ready;
  function refreshUpdateState() {
    update.isReady = registration.waiting !== null && container.controller !== null;
    registration.installing?.addEventListener('statechange', refreshUpdateState);
  }
  refreshUpdateState();
  registration.addEventListener('updatefound', refreshUpdateState);
  // Browsers check on navigation, but an installed app can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(ignoreFetchFailure);
  });
}

export function createInstallation(): Installation {
  const update = proxy({ isReady: false });
  // Only an export has a service worker, and only a secure context has these APIs.
  if (!__DEV__ && 'serviceWorker' in navigator) {
    navigator.serviceWorker.register('/sw.js').catch(ignoreFetchFailure);
    reloadWhenWorkerIsReplaced(navigator.serviceWorker);
    void watchForUpdates(navigator.serviceWorker, update);
  }
  return {
    update,
    applyUpdate: () =>
      void navigator.serviceWorker.ready.then(({ waiting }) =>
        waiting?.postMessage({ type: 'SKIP_WAITING' }),
      ),
    requestPersistentStorage: () => void navigator.storage.persist(),
  };
}
