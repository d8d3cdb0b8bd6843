import { fileURLToPath } from 'node:url';

/** This module stays at the top of `src`, at the depth of `dist/main.js`, so that one path serves both. */
export const BUNDLED_WORDLIST_DIRECTORY = fileURLToPath(new URL('../wordlists', import.meta.url));
