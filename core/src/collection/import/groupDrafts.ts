import { toTermKey } from '../../model/text';
import { forEachInTimeSlices } from '../../model/timeSlices';
import type { WordbookForm } from '../../model/wordbook';
import { assertNameAvailable, findByName } from '../displayNames';
import type { Reader } from '../storage/database';
import { getWordbook, listWordbooks } from '../wordbooks';
import type { CardDraft, NormalizedDraft } from './cardDraft';
import type { ReportEntry } from './importReport';
import { joinDrafts } from './joinDrafts';
import { normalizeDraft } from './normalizeDraft';

export type ImportTarget =
  | { type: 'existing'; wordbookId: string }
  | { type: 'new'; form: WordbookForm }
  /** One wordbook per `CardDraft.deck`, found by name or created. `form.name` serves drafts without a deck. */
  | { type: 'decks'; form: WordbookForm };

/** The drafts for one wordbook. */
export interface DraftGroup {
  /** Null if the wordbook has yet to be created from `form`. */
  wordbookId: string | null;
  form: WordbookForm;
  draftsByTermKey: Map<string, NormalizedDraft>;
}

/** Normalizes the drafts, assigns them to wordbooks and joins those that share a term key. */
export async function groupDrafts(
  reader: Reader,
  { drafts, target, signal }: { drafts: Iterable<CardDraft>; target: ImportTarget; signal?: AbortSignal },
  entries: ReportEntry[],
): Promise<DraftGroup[]> {
  const wordbooks = await listWordbooks(reader);
  if (target.type === 'new') assertNameAvailable(wordbooks, target.form.name, null);
  const form = target.type === 'existing' ? await getWordbook(reader, target.wordbookId) : target.form;

  const groupsByDeckKey = new Map<string, DraftGroup>();
  function getGroup(deck: string): DraftGroup {
    const name = (target.type === 'decks' && deck) || form.name;
    const deckKey = target.type === 'decks' ? toTermKey(name) : '';
    let group = groupsByDeckKey.get(deckKey);
    if (!group) {
      const wordbook =
        target.type === 'existing'
          ? wordbooks.find(({ id }) => id === target.wordbookId)
          : findByName(wordbooks, name);
      group = {
        wordbookId: wordbook?.id ?? null,
        form: wordbook ?? { ...form, name },
        draftsByTermKey: new Map(),
      };
      groupsByDeckKey.set(deckKey, group);
    }
    return group;
  }

  function addDraft(rawDraft: CardDraft): void {
    const draft = normalizeDraft(rawDraft, entries);
    if (!draft) return;
    const { draftsByTermKey, form: wordbook } = getGroup(draft.deck);
    if (draft.sourceLang === wordbook.sourceLang) draft.sourceLang = null;
    if (draft.targetLang === wordbook.targetLang) draft.targetLang = null;
    const termKey = toTermKey(draft.text.term);
    const first = draftsByTermKey.get(termKey);
    draftsByTermKey.set(termKey, first ? joinDrafts(first, draft, entries) : draft);
  }

  await forEachInTimeSlices(drafts, addDraft, signal);
  return [...groupsByDeckKey.values()];
}
