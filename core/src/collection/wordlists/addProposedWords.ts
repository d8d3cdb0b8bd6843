import { groupBy } from '../../model/arrays';
import { toLookedUpCard } from '../../model/cardFromLookup';
import { toTermKey } from '../../model/text';
import type { WordbookForm } from '../../model/wordbook';
import type { ProposedWord } from '../../model/wordlist';
import { importCards, type ImportRequest } from '../import/importCards';
import { listAddedCardIds, type ImportJob } from '../import/importJobs';
import { queueNewCards, type Completion } from '../lookup/completionQueue';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';

export interface AddWordsRequest extends Pick<ImportRequest, 'onProgress' | 'signal'> {
  words: readonly ProposedWord[];
  /** Describes the words. Without `wordbookId`, they go to the wordbook of this name, created if missing. */
  form: WordbookForm;
  wordbookId?: string;
}

async function queueIncompleteCards(
  transaction: Transaction,
  { words, form }: AddWordsRequest,
  jobId: string,
): Promise<void> {
  const { sourceLang, targetLang, subject } = form;
  const wordsByKey = groupBy(words, (word) => toTermKey(word.headword));
  const cards = await transaction.query<{ id: string; termKey: string }>(
    `SELECT id, term_key AS termKey FROM cards WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(await listAddedCardIds(transaction, jobId))],
  );
  const completions = cards.flatMap(({ id, termKey }): Completion[] => {
    const [word, ...homographs] = wordsByKey.get(termKey) ?? [];
    // A card that joins several readings would lose all but one of them to a single lookup.
    if (
      !word ||
      word.modelStatus === 'complete' ||
      homographs.some(({ reading }) => reading !== word.reading)
    )
      return [];
    const { headword: query, sentence, reading } = word;
    return [
      {
        cardId: id,
        mode: word.keepsMeaning ? 'keepMeaning' : 'replaceUnedited',
        request: { query, sourceLang, targetLang, subject, sentence, reading, background: true },
      },
    ];
  });
  await queueNewCards(transaction, completions);
}

/** Saves the words as new cards in their order, and queues them for the model. `undoImport` reverts it. */
export async function addProposedWords(
  transaction: Transaction,
  request: AddWordsRequest,
): Promise<ImportJob> {
  const { words, form, wordbookId, onProgress, signal } = request;
  const drafts = words.map((word, index) => {
    const card = toLookedUpCard(word, { targetLang: form.targetLang, sentence: word.sentence });
    const { sourceLang, targetLang, sources, ...text } = card;
    return { row: index + 1, text, sourceLang, targetLang, sources };
  });
  const job = await importCards(transaction, {
    fileName: form.name,
    drafts,
    target: wordbookId ? { type: 'existing', wordbookId } : { type: 'decks', form },
    duplicatePolicy: 'skip',
    onProgress,
    signal,
  });
  await queueIncompleteCards(transaction, request, job.id);
  return job;
}
