import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the system's Chromium: `CHROMIUM_PATH`, or else the first one on `PATH`. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(
      `CHROMIUM_PATH (${CHROMIUM_PATH}) does not exist: set it to Chromium's executable, or unset it.`,
    );
  }
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const path = [...candidates, ...MACOS_PATHS].find((candidate) => existsSync(candidate));
  if (path) return path;
  throw new Error('Chromium was not found: install it (Debian: apt install chromium) or set CHROMIUM_PATH.');
}
