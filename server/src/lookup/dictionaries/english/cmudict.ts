import { readPackageFile } from '../loading';
import { indexRecords, type RecordIndex } from '../recordIndex';

/** Matches `"read(2)": "R IY1 D",`. Some pronunciations end in a `#` comment. */
const LINE_PATTERN = /"([^"(]+)(?:\(\d\))?": "([A-Z\d ]*[A-Z\d])/;

export interface Pronunciation {
  word: string;
  arpabet: string;
}

/** The package is one object literal with an entry on each line. Compiling it would block the event loop. */
export async function loadCmudict(): Promise<RecordIndex<Pronunciation>> {
  const bytes = await readPackageFile('cmu-pronouncing-dictionary');
  return indexRecords(bytes, {
    parse(start, end) {
      const [, word = '', arpabet = ''] = LINE_PATTERN.exec(bytes.toString('latin1', start, end)) ?? [];
      return { word, arpabet };
    },
    getKeys: ({ word }) => [word],
  });
}
