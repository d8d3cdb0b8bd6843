import './configureZod';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from './AppProviders';
import type { AppServices } from './services/appServices';

export function createApp(services: AppServices) {
  const routes = require.context('./app');
  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
