import { Allow } from 'partial-json';
import { containsScriptOf, findLanguage } from '@flashcard/core/model/languages';
import type { LookupResult } from '@flashcard/core/model/lookup';
import { collapseWhitespace } from '@flashcard/core/model/text';
import { modelEntrySchema } from './modelEntry';
import { parseJsonPrefix } from './parseEntry';
import { isWrittenIn } from './scriptCheck';

const MAX_PROSE_LENGTH = 300;
const meaningsSchema = modelEntrySchema.pick({ meanings: true });

function findCandidate(reply: string, dictionaryResult: LookupResult): unknown {
  const objectIndex = reply.indexOf('{');
  if (objectIndex >= 0) return parseJsonPrefix(reply.slice(objectIndex), Allow.COLLECTION);
  // Prose can be a refusal, so it never replaces dictionary meanings in the target language.
  const hasTargetMeanings = dictionaryResult.meanings.length > 0 && dictionaryResult.meaningLang === null;
  return hasTargetMeanings || reply.length > MAX_PROSE_LENGTH ? {} : { meanings: [reply] };
}

/** The usable meanings of an invalid reply: the closed strings of its `meanings`, or its short prose. */
export function extractMeaningText(
  reply: string,
  targetLang: string,
  dictionaryResult: LookupResult,
): string[] {
  const target = findLanguage(targetLang);
  const meanings = meaningsSchema.safeParse(findCandidate(reply, dictionaryResult)).data?.meanings ?? [];
  return meanings
    .map(collapseWhitespace)
    .filter((meaning) => target && containsScriptOf(target, meaning) && isWrittenIn(target, meaning));
}
