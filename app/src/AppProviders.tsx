import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppearanceProvider } from './features/shell/AppearanceProvider';
import { createI18n } from './i18n/createI18n';
import { ServicesContext, type AppServices } from './services/appServices';

export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }) {
  const [i18n] = useState(createI18n);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
