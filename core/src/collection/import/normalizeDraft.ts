import type { Sources } from '../../model/card';
import { limits } from '../../model/limits';
import { languageTagSchema } from '../../model/primitives';
import { newSchedule } from '../../model/schedule';
import { truncateText } from '../../model/text';
import type { CardDraft, DraftHistory, NormalizedDraft } from './cardDraft';
import type { ReportEntry } from './importReport';
import { clampCount } from './normalizeHistory';
import { cleanName, cleanText, normalizeText, shortenName } from './normalizeText';

function createEmptyHistory(): DraftHistory {
  return { schedule: newSchedule, reviews: [] };
}

function toShortText(text: string): string {
  return truncateText(cleanText(text), limits.termLength);
}

function normalizeLanguageTag(tag: string | null | undefined): string | null {
  return tag && languageTagSchema.safeParse(tag).success ? tag : null;
}

function normalizeSources({ origins, credits }: Sources): Sources {
  return { origins, credits: credits.slice(0, limits.relatedWordCount).map(toShortText) };
}

function normalizeTags({ row, tags = [] }: CardDraft, entries: ReportEntry[]): string[] {
  return tags
    .map(cleanName)
    .filter(Boolean)
    .map((name) => {
      const shortName = shortenName(name, limits.tagNameLength);
      if (shortName !== name) entries.push({ row, reason: 'tagShortened', text: shortName });
      return shortName;
    });
}

/** Returns null if the row fails. Appends the failure, or whatever had to be changed, to `entries`. */
export function normalizeDraft(draft: CardDraft, entries: ReportEntry[]): NormalizedDraft | null {
  const { row } = draft;
  const term = cleanText(draft.text.term);
  if (term === '' || term.length > limits.termLength) {
    const text = toShortText(term || (draft.text.meaning ?? ''));
    entries.push({ row, reason: term === '' ? 'emptyTerm' : 'termTooLong', text });
    return null;
  }
  return {
    row,
    text: normalizeText(draft.text, (reason) => entries.push({ row, reason, text: term })),
    tags: normalizeTags(draft, entries),
    deck: draft.deck ? shortenName(cleanName(draft.deck), limits.wordbookNameLength) : '',
    sourceLang: normalizeLanguageTag(draft.sourceLang),
    targetLang: normalizeLanguageTag(draft.targetLang),
    sources: draft.sources ? normalizeSources(draft.sources) : null,
    ankiGuid: toShortText(draft.ankiGuid ?? '') || null,
    suspended: draft.suspended ?? false,
    position: clampCount(draft.position ?? row),
    loadHistory: draft.loadHistory ?? createEmptyHistory,
  };
}
