import { findCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import type { QuestionMode } from '@flashcard/core/model/review';
import type { Grade } from '@flashcard/core/model/schedule';

/** Grades a card whether or not it is due, and returns the operations that undo the grade. */
export function gradeCardById(
  collection: Collection,
  id: string,
  grade: Grade,
  mode: QuestionMode = 'flashcard',
) {
  return collection.write(async (transaction) => {
    const card = await findCard(transaction, id);
    if (!card) throw new Error(`Card ${id} does not exist`);
    await gradeCard(transaction, { card, scheduler: 'sm2' }, { grade, mode, elapsedMs: 5000 });
    return transaction.operations;
  });
}
