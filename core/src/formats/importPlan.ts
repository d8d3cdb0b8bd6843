import type { ImportRequest } from '../collection/import/importCards';
import { sumBy } from '../model/arrays';
import type { TimeZone } from '../schedule/studyDay';
import { countSiblingSchedules } from './anki/noteHistory';
import { createDrafts } from './createDrafts';
import { guessLayout } from './guess/guessLayout';
import { findMaxBy } from './guess/statistics';
import { readSource } from './readSource';
import { assertRowCount, type MappedTable, type ReadContext, type Source, type Table } from './source';
import type { SourceFile } from './sourceFile';
import { getDataRows } from './tableCells';
import type { TextOptions } from './text/readText';

/** A file that has been read, with the layouts that the preview shows and the learner can edit. */
export interface ImportPlan {
  fileName: string;
  source: Omit<Source, 'tables'>;
  tables: MappedTable[];
}

export function getIncludedTables(plan: ImportPlan): MappedTable[] {
  return plan.tables.filter(({ layout }) => layout.isIncluded);
}

export function countPlanRows(plan: ImportPlan): number {
  return sumBy(getIncludedTables(plan), (mappedTable) => getDataRows(mappedTable).length);
}

/** The distinct Anki decks, or the sheets, of the included rows. */
export function listDeckNames(plan: ImportPlan): string[] {
  const tables = getIncludedTables(plan).map(({ table }) => table);
  if (plan.source.format === 'xlsx') return tables.map((table) => table.name);
  const names = new Set<string>();
  for (const { rows } of tables) {
    for (const row of rows) names.add(row.deck ?? row.ankiCards?.[0]?.deck ?? '');
  }
  return [...names].filter(Boolean);
}

/** A sheet of instructions or samples has fewer distinct rows than the word list. */
function guessSheet(tables: Table[]): Table | undefined {
  if (tables.length === 1) return tables[0];
  return findMaxBy(tables, (table) => new Set(table.rows.map((row) => row.cells.slice(0, 3).join())).size);
}

/** Reads `file` and guesses its layout. Rejects with `FormatError` if the file cannot be imported. */
export async function createImportPlan(
  file: SourceFile,
  options: TextOptions & { nativeLang: string | null },
  context: ReadContext,
): Promise<ImportPlan> {
  const { tables, ...source } = await readSource(file, options, context);
  const onlyTable = source.format === 'xlsx' ? guessSheet(tables) : undefined;
  const mappedTables = tables.map((table) => ({
    table,
    layout: { ...guessLayout(table, options.nativeLang), isIncluded: !onlyTable || table === onlyTable },
  }));
  const plan = { fileName: file.name, source, tables: mappedTables };
  assertRowCount(countPlanRows(plan));
  return plan;
}

/** Includes only the sheet named `sheetName`, or every sheet if it is null. */
export function selectSheet(plan: ImportPlan, sheetName: string | null): ImportPlan {
  const tables = plan.tables.map(({ table, layout }) => ({
    table,
    layout: { ...layout, isIncluded: sheetName === null || table.name === sheetName },
  }));
  return { ...plan, tables };
}

/** The part of an import request that comes from the file. */
export function createImportContent(
  plan: ImportPlan,
  zone: TimeZone,
): Pick<ImportRequest, 'fileName' | 'drafts' | 'omitted'> {
  assertRowCount(countPlanRows(plan));
  const tables = getIncludedTables(plan);
  const drafts = createDrafts(tables, zone);
  const siblingSchedules = sumBy(tables, ({ table }) =>
    sumBy(table.rows, ({ ankiCards }) => (ankiCards ? countSiblingSchedules(ankiCards) : 0)),
  );
  return {
    fileName: plan.fileName,
    drafts,
    omitted: { siblingSchedules, mediaFiles: plan.source.mediaFileCount ?? 0 },
  };
}
