import { emptyCardText, type CardFields, type CardText, type Sources } from './card';
import { moveOverflowToNotes } from './joinCardText';
import { AUTO_LANGUAGE } from './languages';
import type { LookupRequest, LookupResult } from './lookup';
import type { Example } from './primitives';

export type LookedUpCard = CardText & Pick<CardFields, 'sourceLang' | 'targetLang'> & { sources: Sources };

function putSentenceFirst(examples: Example[], sentence: string | undefined): Example[] {
  if (!sentence) return examples;
  const translated = examples.find((example) => example.src === sentence);
  return [translated ?? { src: sentence, tgt: '' }, ...examples.filter((example) => example !== translated)];
}

/** The whole entry as card fields, with the origin of each and the learner's sentence as the first example. */
export function toLookedUpCard(
  result: LookupResult,
  request: Pick<LookupRequest, 'targetLang' | 'sentence'>,
): LookedUpCard {
  const { headword, phonetic, pos, nuance, grammar, synonyms, antonyms } = result;
  const { headword: termOrigin, meanings: meaningOrigin, ...otherOrigins } = result.origins;
  const text = moveOverflowToNotes({
    ...emptyCardText,
    term: headword,
    phonetic,
    pos,
    nuance,
    grammar,
    synonyms,
    antonyms,
    meaning: result.meanings.join('\n'),
    examples: putSentenceFirst(result.examples, request.sentence),
  });
  return {
    ...text,
    sourceLang: result.sourceLang === AUTO_LANGUAGE ? null : result.sourceLang,
    targetLang: request.targetLang,
    sources: {
      origins: {
        ...otherOrigins,
        ...(termOrigin && { term: termOrigin }),
        ...(meaningOrigin && { meaning: meaningOrigin }),
      },
      credits: result.credits.map((credit) => credit.name),
    },
  };
}
