import type { AppServices } from '../services/appServices';

// A phone has no page to unload, and React Native reports no hardware key events outside text inputs.
export const subscribeToShortcuts: AppServices['subscribeToShortcuts'] = () => () => undefined;
export const guardPageUnload: AppServices['guardPageUnload'] = () => () => undefined;
