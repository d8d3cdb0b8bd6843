import type { ModelEntry } from './modelEntry';

/** Keeps the app's 20 s timeout from expiring while a slow model writes a long field or a retry. */
const REPEAT_INTERVAL_MS = 3000;

/**
 * Throttles per-token updates to one `onProgress` call per new field. A reported field keeps its value,
 * so a retry continues the entry on screen instead of restarting it.
 */
export function createProgressReporter(onProgress: (entry: ModelEntry) => void) {
  let reportedEntry: ModelEntry = {};
  let reportedAt = Date.now();

  return function reportProgress(entry: ModelEntry): void {
    // Fields before `meanings` are withheld, since the model may yet reply that the query is no word.
    const nextEntry = entry.meanings ? { ...entry, ...reportedEntry } : reportedEntry;
    const hasNewField = Object.keys(nextEntry).length > Object.keys(reportedEntry).length;
    if (!hasNewField && Date.now() - reportedAt < REPEAT_INTERVAL_MS) return;
    reportedEntry = nextEntry;
    reportedAt = Date.now();
    onProgress(nextEntry);
  };
}
