import { ExpoRoot } from 'expo-router';
import { I18nextProvider } from 'react-i18next';
import { AppearanceProvider } from './features/shell/AppearanceProvider';
import { createI18n } from './i18n/createI18n';
import { ServicesContext, type AppServices } from './services/appServices';

export function createApp(services: AppServices) {
  const i18n = createI18n();
  const routes = require.context('./app');
  return function App() {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <AppearanceProvider>
            <ExpoRoot context={routes} />
          </AppearanceProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  };
}
