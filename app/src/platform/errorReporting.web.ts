import type { AppServices } from '../services/appServices';
import { createSentryOptions } from './sentryOptions';

/** The SDK is large, so it is loaded at the first error. */
async function sendError(error: unknown, isHandled: boolean): Promise<void> {
  try {
    const Sentry = await import('@sentry/browser');
    if (!Sentry.isInitialized()) {
      Sentry.init({
        ...createSentryOptions(navigator.userAgent),
        defaultIntegrations: [Sentry.linkedErrorsIntegration(), Sentry.dedupeIntegration()],
      });
    }
    Sentry.captureException(error, { mechanism: { handled: isHandled } });
  } catch {
    // A failure to load the SDK must not become another unhandled rejection to report.
  }
}

/** Reports uncaught errors, and returns the function that reports caught ones. Off without a DSN. */
export function startErrorReporting(): AppServices['reportError'] {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return () => undefined;
  window.addEventListener('error', ({ error }) => error && sendError(error, false));
  window.addEventListener('unhandledrejection', ({ reason }) => sendError(reason, false));
  return (error) => void sendError(error, true);
}
