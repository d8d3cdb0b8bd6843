import { DEV_WEB_APP_DIRECTORY, exportWebApp } from './exportWebApp';

/** Set `REUSE_WEB_BUILD=1` to skip the build when only tests have changed. */
export default async function buildWebApp() {
  if (!process.env.REUSE_WEB_BUILD) await exportWebApp('dev', DEV_WEB_APP_DIRECTORY);
}
