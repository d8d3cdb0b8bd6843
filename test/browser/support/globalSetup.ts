import {
  DEV_WEB_APP_DIRECTORY,
  exportWebApp,
  GOOGLE_CLIENT_ID,
  PRODUCTION_WEB_APP_DIRECTORY,
  SENTRY_ORIGIN,
} from './exportWebApp';

/** Set `REUSE_WEB_BUILD=1` to skip the builds when only tests have changed. */
export default async function buildWebApps() {
  if (process.env.REUSE_WEB_BUILD) return;
  await exportWebApp('dev', DEV_WEB_APP_DIRECTORY);
  await exportWebApp('app', PRODUCTION_WEB_APP_DIRECTORY, {
    EXPO_PUBLIC_SENTRY_DSN: `${SENTRY_ORIGIN.replace('//', '//key@')}/1`,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
  });
}
