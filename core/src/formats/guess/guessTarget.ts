import { findByName } from '../../collection/displayNames';
import type { ImportTarget } from '../../collection/import/groupDrafts';
import type { DuplicatePolicy } from '../../collection/import/importCards';
import { cleanName, shortenName } from '../../collection/import/normalizeText';
import { resolveSourceLanguage } from '../../model/detectLanguage';
import { AUTO_LANGUAGE } from '../../model/languages';
import { limits } from '../../model/limits';
import type { Settings } from '../../model/settings';
import type { Wordbook, WordbookForm } from '../../model/wordbook';
import { getIncludedTables, listDeckNames, type ImportPlan } from '../importPlan';
import type { ColumnRole } from '../source';
import { detectScript, type ColumnContent } from './columnContent';
import { describeColumns } from './guessLayout';
import { parseLanguageCell } from './languageNames';
import { findMaxBy, findMode } from './statistics';

const ANKI_DEFAULT_DECK = 'Default';
const DETECTION_SAMPLE_LENGTH = 1000;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
/** The most widespread language of each non-Latin script that several share. */
const SCRIPT_DEFAULT_TAGS = ['zh-Hans', 'ru', 'ar', 'hi'];

function listRootDecks(plan: ImportPlan): string[] {
  return [...new Set(listDeckNames(plan).map((name) => name.split('::', 1).join('')))];
}

function guessName(plan: ImportPlan): string {
  const fileTitle = plan.fileName.replace(/(?<=.)\.\w+$/, '');
  const decks = listDeckNames(plan);
  const [deck, ...otherDecks] = decks.length === 1 ? decks : listRootDecks(plan);
  if (!deck || deck === ANKI_DEFAULT_DECK || otherDecks.length > 0) return fileTitle;
  if (plan.source.format !== 'xlsx') return deck;
  return plan.tables.length > 1 ? `${fileTitle} – ${deck}` : fileTitle;
}

function detectColumnLanguage(
  column: ColumnContent,
  readings: ColumnContent | undefined,
  defaultTag: string,
): string {
  if (column.script === 'cjk') {
    // One word in Han characters could be Japanese, but a whole list without kana is Chinese.
    const values = [...column.filledValues, ...(readings?.filledValues ?? [])];
    if (values.some((value) => KANA.test(value))) return 'ja';
  }
  const text = column.filledValues
    .filter((value) => detectScript([value]) === column.script)
    .join(' ')
    .slice(0, DETECTION_SAMPLE_LENGTH);
  // Latin letters among another script are labels such as "adj.".
  const ownText = column.script === 'latin' ? text : text.replace(/[a-z]/gi, '');
  return resolveSourceLanguage(ownText, AUTO_LANGUAGE, [defaultTag, ...SCRIPT_DEFAULT_TAGS]);
}

/** The name and languages of a new wordbook for the plan's rows. */
export function guessWordbookForm(
  plan: ImportPlan,
  settings: Pick<Settings, 'nativeLang' | 'defaultSourceLang'>,
): WordbookForm {
  const mappedTable = findMaxBy(getIncludedTables(plan), ({ table }) => table.rows.length);
  const columns = mappedTable ? describeColumns(mappedTable) : [];
  const findColumn = (role: ColumnRole) => columns[mappedTable?.layout.roles.indexOf(role) ?? -1];
  function guessLanguage(textRole: ColumnRole, languageRole: ColumnRole, defaultTag: string): string {
    const column = findColumn(textRole);
    const declaredTag = parseLanguageCell(findMode(findColumn(languageRole)?.filledValues ?? []) ?? '');
    const readings = textRole === 'term' ? findColumn('phonetic') : undefined;
    return (
      declaredTag ??
      column?.language ??
      (column ? detectColumnLanguage(column, readings, defaultTag) : defaultTag)
    );
  }
  const targetLang = guessLanguage('meaning', 'targetLang', settings.nativeLang);
  return {
    name: shortenName(cleanName(guessName(plan)), limits.wordbookNameLength),
    sourceLang: guessLanguage('term', 'sourceLang', settings.defaultSourceLang),
    targetLang: targetLang === AUTO_LANGUAGE ? settings.nativeLang : targetLang,
    subject: '',
  };
}

/** Unrelated Anki decks stay apart. A file that was imported before goes to the same wordbook again. */
export function guessTarget(plan: ImportPlan, form: WordbookForm, wordbooks: Wordbook[]): ImportTarget {
  if (listRootDecks(plan).length > 1) return { type: 'decks', form };
  const wordbook = findByName(wordbooks, form.name);
  return wordbook ? { type: 'existing', wordbookId: wordbook.id } : { type: 'new', form };
}

/** A guid identifies a note for certain, so a later export of it is an update. */
export function guessDuplicatePolicy(plan: ImportPlan): DuplicatePolicy {
  return plan.tables.some(({ table }) => table.rows[0]?.ankiGuid) ? 'update' : 'skip';
}
