import {
  getQuickSortState,
  restartQuickSort,
  sortCard,
  undoSortDecision,
  type SortDecision,
} from '@flashcard/core/collection/plan/quickSort';
import type { Card } from '@flashcard/core/model/card';
import { useState } from 'react';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';

export function useQuickSort(wordbookId: string) {
  const runWrite = useWrite();
  const [decisions, setDecisions] = useState<SortDecision[]>([]);
  const query = useCollectionQuery(['quickSort', wordbookId], ['card'], (reader) =>
    getQuickSortState(reader, wordbookId),
  );

  return {
    query,
    /** Those made since the screen opened, oldest first. */
    decisions,
    async decideCard(card: Card, isKnown: boolean) {
      const outcome = await runWrite((transaction) => sortCard(transaction, card, isKnown));
      const decision = outcome.isSaved && outcome.result;
      if (decision) setDecisions((current) => [...current, decision]);
    },
    async undoLastDecision() {
      const decision = decisions.at(-1);
      if (!decision) return;
      const { isSaved } = await runWrite((transaction) => undoSortDecision(transaction, decision));
      if (isSaved) setDecisions((current) => current.filter((other) => other !== decision));
    },
    async restartSort() {
      const { isSaved } = await runWrite((transaction) => restartQuickSort(transaction, wordbookId));
      if (isSaved) setDecisions([]);
    },
  };
}
