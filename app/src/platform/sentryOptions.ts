import Constants from 'expo-constants';
import { scrubEvent } from './scrubEvent';

/** The options that phones and browsers share. `system` names the operating system or browser. */
export function createSentryOptions(system: string) {
  return {
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    initialScope: { tags: { system } },
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  };
}
