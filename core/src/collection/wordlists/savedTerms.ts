import { AUTO_LANGUAGE, findLanguage } from '../../model/languages';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';

/** The `termKeys` that any wordbook has a card for, in `languageTag` or in an undetermined language. */
export async function listSavedTermKeys(
  reader: Reader,
  termKeys: readonly string[],
  languageTag: string,
): Promise<string[]> {
  const rows = await reader.query<{ termKey: string; language: string }>(
    `SELECT DISTINCT cards.term_key AS termKey, coalesce(cards.source_lang, wordbooks.source_lang) AS language
     FROM cards INDEXED BY cards_by_term CROSS JOIN wordbooks ON wordbooks.id = cards.wordbook_id
     WHERE cards.term_key ${IN_JSON_ARRAY} AND cards.deleted_at IS NULL AND wordbooks.deleted_at IS NULL`,
    [JSON.stringify(termKeys)],
  );
  return rows
    .filter(
      ({ language }) => language === AUTO_LANGUAGE || findLanguage(language) === findLanguage(languageTag),
    )
    .map(({ termKey }) => termKey);
}
