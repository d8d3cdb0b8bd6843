import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { AppServices } from '../services/appServices';
import { createSentryOptions } from './sentryOptions';

/** Reports uncaught errors, and returns the function that reports caught ones. Off without a DSN. */
export function startErrorReporting(): AppServices['reportError'] {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return () => undefined;
  Sentry.init({
    ...createSentryOptions(`${Platform.OS} ${Platform.Version}`),
    // Events of the native SDKs carry an installation id and bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
  });
  return (error) => void Sentry.captureException(error);
}
