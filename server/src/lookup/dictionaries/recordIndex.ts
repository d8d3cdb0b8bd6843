import { listDistinct } from './dictionary';
import { visitInBatches } from './loading';
import { RangeTable } from './rangeTable';

export const NEWLINE = 0x0a;
const BYTES_PER_BUCKET = 32;

interface RecordFormat<Parsed> {
  /** A newline by default. */
  separator?: string;
  /** Parses the bytes from `start` up to `end`. */
  parse(start: number, end: number): Parsed;
  getKeys(record: Parsed): string[];
}

export interface RecordIndex<Parsed> {
  has(key: string): boolean;
  /** The first `limit` records that have `key`, in file order. */
  find(key: string, limit?: number): Parsed[];
}

export function* splitRecords(bytes: Buffer, separator?: string): Generator<[start: number, end: number]> {
  const needle = separator ? Buffer.from(separator) : NEWLINE;
  for (let start = 0; start < bytes.length;) {
    const separatorOffset = bytes.indexOf(needle, start);
    const end = separatorOffset === -1 ? bytes.length : separatorOffset;
    yield [start, end];
    start = end + (separator?.length ?? 1);
  }
}

/** Indexes the records of a file. They stay in `bytes` and are parsed again when they are found. */
export async function indexRecords<Parsed>(
  bytes: Buffer,
  { separator, parse, getKeys }: RecordFormat<Parsed>,
): Promise<RecordIndex<Parsed>> {
  const table = new RangeTable(Math.ceil(bytes.length / BYTES_PER_BUCKET) + 1);
  await visitInBatches(splitRecords(bytes, separator), ([start, end]) => {
    for (const key of listDistinct(getKeys(parse(start, end)))) table.add(key, start, end);
  });
  return {
    has: (key) => table.find(key).length > 0,
    find: (key, limit) =>
      table
        .find(key)
        .slice(0, limit)
        .map(({ start, end }) => parse(start, end)),
  };
}
