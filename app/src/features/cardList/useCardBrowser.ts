import type { CardFilter } from '@flashcard/core/collection/cardList';
import { useState } from 'react';

export type CardBrowserState = ReturnType<typeof useCardBrowser>;

/** The filter and selection that a card list shares with its selection bar. */
export function useCardBrowser(wordbookId: string | null, initialTagId: string | null = null) {
  const [searchText, setSearchText] = useState('');
  const [tagId, setTagId] = useState(initialTagId);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const filter: Required<CardFilter> = { wordbookId, tagId, searchText };
  return { filter, setSearchText, setTagId, selectedIds, setSelectedIds };
}
