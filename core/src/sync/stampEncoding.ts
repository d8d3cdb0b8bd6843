import type { RowKind } from './row';
import type { Stamp, Stamps } from './stamp';
import { tables } from './tables';

/** Stands for every field that has no entry of its own. */
const DEFAULT_KEY = '*';

export function createUniformStamps(kind: RowKind, stamp: Stamp): Stamps {
  const stamps: Stamps = { ...tables[kind].template };
  for (const field in stamps) stamps[field] = stamp;
  return stamps;
}

/**
 * Most fields keep their creation stamp, so it is written once: alone if every field has it, otherwise
 * as the default in a JSON object of exceptions. An incomplete row lists its stamps in full.
 */
export function encodeStamps(kind: RowKind, stamps: Stamps): string {
  const { fields } = tables[kind];
  const defaultStamp = stamps[fields[0] ?? ''];
  if (defaultStamp === undefined || fields.some((field) => stamps[field] === undefined)) {
    return JSON.stringify(stamps);
  }
  const exceptions = fields.filter((field) => stamps[field] !== defaultStamp);
  if (exceptions.length === 0) return defaultStamp;
  const encoded: Partial<Stamps> = { [DEFAULT_KEY]: defaultStamp };
  for (const field of exceptions) encoded[field] = stamps[field];
  return JSON.stringify(encoded);
}

export function decodeStamps(kind: RowKind, encoded: string): Stamps {
  if (!encoded.startsWith('{')) return createUniformStamps(kind, encoded);
  const { [DEFAULT_KEY]: defaultStamp, ...stamps } = JSON.parse(encoded) as Stamps;
  return defaultStamp === undefined ? stamps : Object.assign(createUniformStamps(kind, defaultStamp), stamps);
}
