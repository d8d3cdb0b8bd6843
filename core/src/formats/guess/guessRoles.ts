import type { ColumnRole } from '../source';
import { isExampleOf, isNearlyConstant, isReadingOf, isVariantOf } from './columnContent';
import { guessMeaningColumn, guessTermColumn, type Column } from './guessCardSides';
import { toNameKey } from './languageNames';

/** Only the first column with one of these roles is used: kana, say, and not the romaji after it. */
const singleColumnRoles: ColumnRole[] = ['phonetic', 'pos', 'tags'];

interface CardSides {
  term: Column;
  meaning: Column | undefined;
}

function guessRoleByName(column: Column, role: ColumnRole, { term, meaning }: CardSides): ColumnRole {
  const isInMeaningLanguage =
    column.language !== undefined &&
    column.language !== term.language &&
    (column.language === meaning?.language || term.language !== undefined);
  switch (role) {
    case 'meaning':
      // "Meaning 2" continues "Meaning 1"; a definition beside a translation is extra.
      return toNameKey(column.name) === toNameKey(meaning?.name ?? '') ? 'meaning' : 'notes';
    case 'example':
      return isInMeaningLanguage || column.script !== term.script ? 'exampleTranslation' : 'example';
    case 'category':
      return column.isExact && column.kind !== 'number' ? 'category' : 'ignored';
    case 'phonetic':
    case 'pos':
      return isInMeaningLanguage || column.kind === 'number' ? 'ignored' : role;
    default:
      return role;
  }
}

function guessRoleByContent(
  column: Column,
  previousRole: ColumnRole | undefined,
  { term }: CardSides,
): ColumnRole {
  if (column.kind === 'ipa' || isReadingOf(column, term)) return 'phonetic';
  if (column.kind === 'pos') return 'pos';
  if (column.kind === 'text' && isExampleOf(column, term) && column.fillShare >= 0.3) return 'example';
  if (column.kind === 'text' && previousRole === 'example' && (column.name === '' || column.language)) {
    return 'exampleTranslation';
  }
  if (column.name !== '') return 'ignored';
  if (column.kind === 'category') return isNearlyConstant(column) ? 'ignored' : 'category';
  return column.kind === 'text' && !isVariantOf(column, term) ? 'notes' : 'ignored';
}

/** Google Translate's saved phrases, also when they have been through a spreadsheet. */
function isSavedPhraseList(columns: Column[]): boolean {
  return columns.length === 4 && columns.slice(0, 2).every(({ kind }) => kind === 'language');
}

/** One role per column. `declaredRoles` are kept, and their columns are not considered for another role. */
export function guessRoles(
  columns: Column[],
  declaredRoles: Record<number, ColumnRole>,
  nativeLang: string | null,
): ColumnRole[] {
  if (isSavedPhraseList(columns)) return ['sourceLang', 'targetLang', 'term', 'meaning'];
  const openColumns = columns.filter(({ index }) => declaredRoles[index] === undefined);
  const term =
    columns.find(({ index }) => declaredRoles[index] === 'term') ?? guessTermColumn(openColumns, nativeLang);
  const sides = term && { term, meaning: guessMeaningColumn(openColumns, term, nativeLang) };

  const roles: ColumnRole[] = [];
  function guessRole(column: Column): ColumnRole {
    if (column === sides?.term) return 'term';
    if (column === sides?.meaning) return 'meaning';
    if (!sides || column.kind === 'empty') return 'ignored';
    return column.role && column.role !== 'term'
      ? guessRoleByName(column, column.role, sides)
      : guessRoleByContent(column, roles.at(-1), sides);
  }
  for (const column of columns) {
    const role = guessRole(column);
    const isTaken = singleColumnRoles.includes(role) && roles.includes(role);
    roles.push(declaredRoles[column.index] ?? (isTaken ? 'ignored' : role));
  }
  return roles;
}
