import type { CardFilter } from '@flashcard/core/collection/cardList';
import { useCallback, useState } from 'react';
import { proxy } from 'valtio';

export type CardBrowserState = ReturnType<typeof useCardBrowser>;

/** The filter and selection that a card list shares with its selection bar. */
export function useCardBrowser(wordbookId: string | null, initialTagId: string | null = null) {
  // A valtio store, so that a keystroke renders only the search field and the list.
  const [filter] = useState(() =>
    proxy<Required<CardFilter>>({ wordbookId, tagId: initialTagId, searchText: '' }),
  );
  const updateFilter = useCallback(
    (changes: Partial<CardFilter>) => void Object.assign(filter, changes),
    [filter],
  );
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  return { filter, updateFilter, selectedIds, setSelectedIds };
}
