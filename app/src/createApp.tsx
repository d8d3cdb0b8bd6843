import './configureZod';
import { notifyManager } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from './AppProviders';
import type { AppServices } from './services/appServices';

export function createApp(services: AppServices) {
  // By default React Query notifies in a timer, which can cost a frame between a tap and its result.
  notifyManager.setScheduler(queueMicrotask);
  const routes = require.context('./app');
  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
