import { containsScriptOf } from '@flashcard/core/model/languages';
import type { LookupResult } from '@flashcard/core/model/lookup';
import { collapseWhitespace, toTermKey } from '@flashcard/core/model/text';
import { toTopicSubject, type TopicRequest } from '@flashcard/core/model/wordlist';
import { isWrittenIn } from '../../lookup/entry/scriptCheck';
import type { LookupService } from '../../lookup/lookupService';
import type { LanguageModel, ModelCall } from '../../lookup/model/languageModel';
import { createTopicPrompt } from './topicPrompt';

/** Returns null for a term that the language's dictionary rejects. A phrase passes if each of its words does. */
async function lookUpTerm(lookups: LookupService, request: TopicRequest, term: string) {
  const context = {
    sourceLang: request.sourceLang.tag,
    targetLang: request.targetLang.tag,
    subject: toTopicSubject(request.topic),
    skipsSuggestions: true,
  };
  const lookUp = (queries: string[]) => lookups.lookUpCached(queries.map((query) => ({ ...context, query })));
  const [entry] = await lookUp([term]);
  if (entry?.missReason !== 'unknownWord') return entry ?? null;
  const wordEntries = await lookUp(term.split(' '));
  return wordEntries.every(({ missReason }) => missReason === null) ? { ...entry, headword: term } : null;
}

/** The proposed meaning fits the topic and is in the learner's language, so it precedes the dictionary's. */
function addProposedMeaning(entry: LookupResult, meaning: string): LookupResult {
  const translations = entry.meaningLang === null ? entry.meanings : [];
  return {
    ...entry,
    meanings: [...new Set([meaning, ...translations])],
    meaningLang: null,
    missReason: null,
    origins: { ...entry.origins, meanings: 'model' },
  };
}

/** Costs one model call. Returns fewer than `request.count` words if too many proposals are rejected. */
export async function proposeTopicWords(
  { model, lookups }: { model: LanguageModel; lookups: LookupService },
  request: TopicRequest,
  call: ModelCall,
): Promise<LookupResult[]> {
  const { proposals } = await model.generateJson(createTopicPrompt(request), call);
  const usedKeys = new Set(request.excludedTerms.map(toTermKey));
  const words: LookupResult[] = [];
  for (const proposal of proposals) {
    const term = collapseWhitespace(proposal.term);
    const meaning = collapseWhitespace(proposal.meaning);
    if (!containsScriptOf(request.sourceLang, term)) continue;
    const entry = await lookUpTerm(lookups, request, term);
    if (!entry || usedKeys.has(toTermKey(entry.headword))) continue;
    usedKeys.add(toTermKey(entry.headword));
    const isMeaningUsable = meaning !== '' && isWrittenIn(request.targetLang, meaning);
    words.push(
      isMeaningUsable && entry.modelStatus !== 'complete' ? addProposedMeaning(entry, meaning) : entry,
    );
  }
  return words.slice(0, request.count);
}
