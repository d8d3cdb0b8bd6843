import type { Example } from '../model/primitives';
import { getExpectedGap } from './expectedAnswer';
import { findOccurrences } from './inflection/findOccurrences';
import { getMaskedMeaning, maskTerm, splitAtGaps } from './maskTerm';
import type { PracticeCard, QuestionOf, SentencePart } from './question';
import { shuffleForCard } from './shuffle';

const LEADING_ANNOTATION = /^ ?[(（[【][^)）\]】]*[)）\]】]/;

/** Brackets directly after the term hold its reading or gloss, as in 猫（ねこ）. */
function removeGapAnnotations(parts: SentencePart[]): SentencePart[] {
  return parts.map((part, index) =>
    parts[index - 1]?.isGap ? { ...part, text: part.text.replace(LEADING_ANNOTATION, '') } : part,
  );
}

function createClozeFromExample(
  card: PracticeCard,
  language: string,
  { src, tgt }: Example,
): QuestionOf<'cloze'> | null {
  const occurrences = findOccurrences(src, card, language);
  const parts = removeGapAnnotations(splitAtGaps(src, occurrences.flat()));
  const hasContext = parts.some((part) => !part.isGap && /\p{L}/u.test(part.text));
  const answers = occurrences.map((spans) =>
    getExpectedGap(
      card,
      language,
      spans.map(({ start, end }) => src.slice(start, end)),
    ),
  );
  const [firstAnswer] = answers;
  if (!firstAnswer || !hasContext) return null;
  return {
    mode: 'cloze',
    parts,
    translation: maskTerm(tgt, card, language),
    meaning: getMaskedMeaning(card, language),
    // Every occurrence is a gap, so the form of any of them is a right answer.
    expected: {
      ...firstAnswer,
      spellings: answers.flatMap((answer) => answer.spellings),
      readings: answers.flatMap((answer) => answer.readings),
    },
  };
}

/** Null when no example of the card uses its term. */
export function createClozeQuestion(card: PracticeCard, language: string): QuestionOf<'cloze'> | null {
  for (const example of shuffleForCard(card, 'example', card.examples)) {
    const question = createClozeFromExample(card, language, example);
    if (question) return question;
  }
  return null;
}
