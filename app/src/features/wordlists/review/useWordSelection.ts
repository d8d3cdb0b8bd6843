import { listSavedTermKeys } from '@flashcard/core/collection/wordlists/savedTerms';
import { groupBy } from '@flashcard/core/model/arrays';
import { toTermKey } from '@flashcard/core/model/text';
import type { ProposedWord } from '@flashcard/core/model/wordlist';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useCollection } from '../../profile/profileContext';

/** One future card. It has several words where a list repeats a term with another reading. */
export interface ReviewRow {
  /** The term key. */
  id: string;
  words: ProposedWord[];
  isSaved: boolean;
}

/** A row is ticked unless its word is saved already, until the learner says otherwise. `words` may only grow. */
export function useWordSelection(words: ProposedWord[], sourceLang: string, hidesSavedWords: boolean) {
  const collection = useCollection();
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());

  async function loadRows(): Promise<ReviewRow[]> {
    const wordsByKey = groupBy(words, (word) => toTermKey(word.headword));
    const savedKeys = new Set(
      await collection.read((reader) => listSavedTermKeys(reader, [...wordsByKey.keys()], sourceLang)),
    );
    return Array.from(wordsByKey, ([id, homographs]) => ({
      id,
      words: homographs,
      isSaved: savedKeys.has(id),
    })).filter((row) => !(hidesSavedWords && row.isSaved));
  }

  // Not a live query: saving the selection would untick it before the screen closes.
  const rowsQuery = useQuery({
    queryKey: ['reviewRows', useId(), words.length],
    queryFn: loadRows,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const rows = rowsQuery.data ?? [];
  const isSelected = (row: ReviewRow) => overrides.get(row.id) ?? !row.isSaved;
  return {
    rowsQuery,
    selectedRows: rows.filter(isSelected),
    isSelected,
    toggleRow: (row: ReviewRow) => setOverrides(new Map(overrides).set(row.id, !isSelected(row))),
    setAllSelected: (value: boolean) => setOverrides(new Map(rows.map((row) => [row.id, value]))),
  };
}
