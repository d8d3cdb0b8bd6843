import type { Collection } from '@flashcard/core/collection/collection';
import { importCards } from '@flashcard/core/collection/import/importCards';
import type { ImportJob } from '@flashcard/core/collection/import/importJobs';
import { getSettings } from '@flashcard/core/collection/settings';
import { listWordbooks } from '@flashcard/core/collection/wordbooks';
import {
  guessDuplicatePolicy,
  guessTarget,
  guessWordbookForm,
} from '@flashcard/core/formats/guess/guessTarget';
import { createImportContent, createImportPlan, selectSheet } from '@flashcard/core/formats/importPlan';
import type { SourceFile } from '@flashcard/core/formats/sourceFile';
import type { TextOptions } from '@flashcard/core/formats/text/readText';
import { openNodeScratchDatabase } from './nodeFiles';

export interface PreviewChoices extends TextOptions {
  /** The name of a sheet that has rows. */
  sheet?: string;
}

/** Runs the Import screen's steps, accepting every guess that `choices` does not override. */
export async function importFile(
  collection: Collection,
  file: SourceFile,
  { sheet, ...textOptions }: PreviewChoices = {},
): Promise<ImportJob> {
  const { zone } = await collection.read(async (reader) => reader.moment);
  const context = { zone, openScratchDatabase: openNodeScratchDatabase };
  const guessedPlan = await createImportPlan(file, { ...textOptions, nativeLang: null }, context);
  const sheetNames = guessedPlan.tables.map(({ table }) => table.name);
  if (sheet !== undefined && !sheetNames.includes(sheet)) {
    throw new Error(`No sheet named "${sheet}" has rows. Sheets with rows: ${sheetNames.join(', ')}`);
  }
  const plan = sheet === undefined ? guessedPlan : selectSheet(guessedPlan, sheet);

  const form = guessWordbookForm(plan, await collection.read(getSettings));
  const request = {
    ...createImportContent(plan, zone),
    target: guessTarget(plan, form, await collection.read(listWordbooks)),
    duplicatePolicy: guessDuplicatePolicy(plan),
  };
  return collection.write((transaction) => importCards(transaction, request));
}
