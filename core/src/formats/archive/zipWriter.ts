import { Zip, ZipDeflate } from 'fflate';
import { createTimeSlicer } from '../../model/timeSlices';
import { concatBytes } from './concatBytes';

const DEFLATE_STEP_BYTES = 64 * 1024;

/** The entry's bytes, or a function that passes them to `writeChunk` in order. */
type EntryContent = Uint8Array | ((writeChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>);

/** Compresses in time slices, because fflate's own asynchronous API needs workers. */
export async function createZipArchive(
  entries: Record<string, EntryContent>,
): Promise<Uint8Array<ArrayBuffer>> {
  const yieldIfDue = createTimeSlicer();
  const output: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  for (const [name, content] of Object.entries(entries)) {
    const entry = new ZipDeflate(name, { level: 3 });
    archive.add(entry);
    const writeChunk = async (chunk: Uint8Array) => {
      for (let offset = 0; offset < chunk.length; offset += DEFLATE_STEP_BYTES) {
        entry.push(chunk.subarray(offset, offset + DEFLATE_STEP_BYTES));
        await yieldIfDue();
      }
    };
    await (typeof content === 'function' ? content(writeChunk) : writeChunk(content));
    entry.push(new Uint8Array(0), true);
  }
  archive.end();
  return concatBytes(output);
}
