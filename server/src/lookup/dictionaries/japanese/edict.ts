import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Credit } from '@flashcard/core/model/lookup';
import type { Dictionary } from '../dictionary';
import type { DictionaryFile } from '../files/dictionaryFile';
import { indexRecords } from '../recordIndex';
import { listContentWords, listDictionaryForms } from './conjugation';
import { createEdictEntry } from './edictEntry';
import { parseEdictLine, toJapaneseKey } from './edictLine';

const edictCredit: Credit = {
  name: 'EDICT (Electronic Dictionary Research and Development Group)',
  license: 'CC BY-SA',
  url: 'https://www.edrdg.org/edrdg/licence.html',
};

export async function readEdict(path: string, credit = edictCredit): Promise<DictionaryFile> {
  const fileBytes = await readFile(path);
  const bytes = path.endsWith('.gz') ? await promisify(gunzip)(fileBytes) : fileBytes;
  if (!bytes.includes(' /')) throw new Error('No line is an EDICT entry');
  const decoder = new TextDecoder('euc-jp', { fatal: true });
  const index = await indexRecords(bytes, {
    parse: (start, end) => parseEdictLine(decoder.decode(bytes.subarray(start, end))),
    getKeys: ({ spellings, readings }) => [...spellings, ...readings].map(toJapaneseKey),
  });
  const isHeadword = (word: string) => index.has(toJapaneseKey(word));
  const dictionary: Dictionary = {
    sourceLang: 'ja',
    meaningLang: 'en',
    async findEntry(request) {
      // Every conjugation has hiragana, so other misses need no tokenizer.
      const mayBeConjugated = !isHeadword(request.query) && /\p{Script=Hiragana}/u.test(request.query);
      const query = mayBeConjugated
        ? (await listDictionaryForms(request.query)).find(isHeadword)
        : request.query;
      return query ? createEdictEntry(index.find(toJapaneseKey(query)), { ...request, query }, credit) : null;
    },
    suggestHeadwords: async (query) => (await listContentWords(query)).filter(isHeadword),
  };
  return { credit, dictionary };
}
