import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants, deflateRawSync, gzipSync } from 'node:zlib';
import { openDictionaries } from '@flashcard/server/lookup/dictionaries/openDictionaries';
import type { Dictionaries, DictionaryRequest } from '@flashcard/server/lookup/dictionaries/types';

/** Short, so that most articles span several chunks. */
const DICTZIP_CHUNK_LENGTH = 50;

export function createLookup(dictionaries: Dictionaries, sourceLang: string, targetLang: string) {
  return async (query: string, options: Partial<DictionaryRequest> = {}) =>
    (await dictionaries.lookUp({ query, sourceLang, targetLang, ...options })).result;
}

/** Opens the dictionaries on a temporary operator's directory that holds `files`. */
export async function openDictionariesWith(files: Record<string, string | Buffer>): Promise<Dictionaries> {
  const directory = await mkdtemp(join(tmpdir(), 'flashcard-dictionaries-'));
  try {
    for (const [fileName, content] of Object.entries(files))
      await writeFile(join(directory, fileName), content);
    return await openDictionaries({ directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}

function encodeUint16s(values: number[]): Buffer {
  return Buffer.from(values.flatMap((value) => [value & 0xff, value >> 8]));
}

function createDictzip(text: Buffer): Buffer {
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < text.length; offset += DICTZIP_CHUNK_LENGTH)
    chunks.push(
      deflateRawSync(text.subarray(offset, offset + DICTZIP_CHUNK_LENGTH), {
        finishFlush: constants.Z_FULL_FLUSH,
      }),
    );
  const chunkTable = encodeUint16s([
    1,
    DICTZIP_CHUNK_LENGTH,
    chunks.length,
    ...chunks.map(({ length }) => length),
  ]);
  return Buffer.concat([
    Buffer.from('1f8b080c000000000003', 'hex'),
    encodeUint16s([chunkTable.length + 4]),
    Buffer.from('RA'),
    encodeUint16s([chunkTable.length]),
    chunkTable,
    Buffer.from('test.dict\0'),
    ...chunks,
    deflateRawSync(''),
    gzipSync(text).subarray(-8),
  ]);
}

function encodeDictdNumber(value: number): string {
  return Buffer.from([value >> 16, value >> 8, value]).toString('base64');
}

/** The `.index` and `.dict.dz` files of a dictd database. */
export function createDictdFiles(name: string, articles: [key: string, text: string][]) {
  let index = '';
  let offset = 0;
  for (const [key, text] of articles) {
    index += `${key}\t${encodeDictdNumber(offset)}\t${encodeDictdNumber(Buffer.byteLength(text))}\n`;
    offset += Buffer.byteLength(text);
  }
  return {
    [`${name}.index`]: Buffer.from(index),
    [`${name}.dict.dz`]: createDictzip(Buffer.from(articles.map(([, text]) => text).join(''))),
  };
}

/** Node only decodes EUC-JP, so this inverts its decoder. */
export function encodeEucJp(text: string): Buffer {
  const decoder = new TextDecoder('euc-jp');
  const bytesByCharacter = new Map<string, number[]>();
  for (let lead = 0xa1; lead <= 0xfe; lead++)
    for (let trail = 0xa1; trail <= 0xfe; trail++)
      bytesByCharacter.set(decoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
  return Buffer.from(
    [...text].flatMap((character) => bytesByCharacter.get(character) ?? character.charCodeAt(0)),
  );
}
