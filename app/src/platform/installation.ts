import { proxy } from 'valtio';
import type { Installation } from '../services/installation';

export function createInstallation(): Installation {
  return {
    update: proxy({ isReady: false }),
    applyUpdate: () => undefined,
    requestPersistentStorage: () => undefined,
  };
}
