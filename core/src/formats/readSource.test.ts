import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openNodeScratchDatabase } from '../../../dev/nodeFiles';
import { createAnkiPackage } from '../../../test/support/ankiPackage';
import { utcZone } from '../../../test/support/clock';
import { createWorkbook } from '../../../test/support/workbook';
import { limits } from '../model/limits';
import { FormatError } from './formatError';
import { countPlanRows, createImportPlan } from './importPlan';
import { createMemoryFile } from './sourceFile';

const context = { zone: utcZone, openScratchDatabase: openNodeScratchDatabase };
const readFile = (file) => createImportPlan(file, { nativeLang: null }, context);
const readContent = (content) => readFile(createMemoryFile('words.csv', Buffer.from(content)));

/** Overwrites a field of the archive's first directory entry. */
function patchDirectory(archive, fieldOffset, value, byteCount) {
  const bytes = Buffer.from(archive);
  bytes.writeUIntLE(value, bytes.readUInt32LE(bytes.length - 6) + fieldOffset, byteCount);
  return bytes;
}

const workbook = createWorkbook({ Words: [['sol', 'sun']] });

test.each([
  ['no bytes', '', 'empty'],
  ['only separators', ',,\n \n', 'empty'],
  ['only Anki settings', '#separator:tab\n#html:true', 'empty'],
  ['a PDF', '%PDF-1.7\n', 'unknownFormat'],
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex'), 'unknownFormat'],
  ['JSON', '[{"term": "sol"}]', 'unknownFormat'],
  ['another archive', zipSync({ 'word/document.xml': strToU8('<a/>') }), 'unknownFormat'],
  ['an OLE container', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacyExcel'],
  ['a backup', zipSync({ 'flashcard-backup.json': strToU8('{}') }), 'isBackup'],
  ['a truncated archive', workbook.subarray(0, -30), 'corrupt'],
  ['an encrypted entry', patchDirectory(workbook, 8, 1, 2), 'encrypted'],
  ['an entry with a wrong CRC', patchDirectory(workbook, 16, 1, 4), 'corrupt'],
  ['an entry that understates its size', patchDirectory(workbook, 24, 10, 4), 'corrupt'],
  [
    'an entry over the unpacked limit',
    patchDirectory(workbook, 24, limits.importUnpackedBytes + 1, 4),
    'unpackedTooLarge',
  ],
  ['one row too many', 'sol,sun\n'.repeat(limits.importRowCount + 1), 'tooManyRows'],
])('%s is refused', async (_name, content, code) => {
  await expect(readContent(content)).rejects.toMatchObject({ code });
});

test('the header does not count toward the row limit', async () => {
  const plan = await readContent(`term,meaning\n${'sol,sun\n'.repeat(limits.importRowCount)}`);
  expect(countPlanRows(plan)).toBe(limits.importRowCount);
});

test('an oversized text file is refused after its first bytes', async () => {
  const readRange = async (start, end) => (end <= 16 ? strToU8('sol,sun') : expect.unreachable());
  const file = { name: 'words.csv', size: limits.importFileBytes + 1, readRange };
  await expect(readFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('an archive with any byte changed is read unchanged or refused with a FormatError', async () => {
  const ankiPackage = await createAnkiPackage({ notes: [{ fields: ['sol', 'sun'] }] });
  const property = fc.asyncProperty(
    fc.constantFrom(workbook, ankiPackage),
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    async (archive, offset, mask) => {
      const bytes = Buffer.from(archive);
      bytes[offset % bytes.length] ^= mask;
      const result = await readContent(bytes).catch((error) => error);
      if (!(result instanceof FormatError))
        expect(result.tables[0].table.rows).toMatchObject([{ cells: ['sol', 'sun'] }]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
