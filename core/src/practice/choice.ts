import { toTermKey, truncateText } from '../model/text';
import { getMaskedMeaning, MASK } from './maskTerm';
import type { PracticeCard, QuestionOf } from './question';
import { mayShareMeaning, type ChoiceCard } from './sharedMeaning';
import { shuffleForCard } from './shuffle';
import { getWordClasses } from './wordClass';

const CHOICE_COUNT = 4;
const MAX_CHOICE_LENGTH = 120;

/** The first sense, without glosses that contain the term: a mask would single out the right choice. */
function getChoiceText(card: ChoiceCard, language: string): string | null {
  const sense = getMaskedMeaning(card, language)
    .split('\n')
    .map((line) => line.split(/(?=[;；])/).filter((gloss) => !gloss.includes(MASK)))
    .map((glosses) =>
      glosses
        .join('')
        .replace(/^[;；]/, '')
        .trim(),
    )
    .find(Boolean);
  if (!sense) return null;
  return sense.length > MAX_CHOICE_LENGTH ? `${truncateText(sense, MAX_CHOICE_LENGTH)}…` : sense;
}

/** Many imported lists give the part of speech only in the meaning: "vt. 放弃" or "to abandon". */
function getMainWordClass({ pos, meaning }: ChoiceCard): string {
  const label = pos[0] ?? /^[a-z]{1,4}\./.exec(meaning)?.[0] ?? (meaning.startsWith('to ') ? 'verb' : '');
  return getWordClasses([label])[0] ?? label;
}

function rankCandidates(card: PracticeCard, candidates: ChoiceCard[]): ChoiceCard[] {
  const wordClass = getMainWordClass(card);
  const shuffled = shuffleForCard(card, 'candidate', candidates);
  return [
    ...shuffled.filter((candidate) => getMainWordClass(candidate) === wordClass),
    ...shuffled.filter((candidate) => getMainWordClass(candidate) !== wordClass),
  ];
}

/** Null when `candidates` has fewer than three cards whose meaning is certainly wrong. */
export function createChoiceQuestion(
  card: PracticeCard,
  language: string,
  candidates: ChoiceCard[],
): QuestionOf<'choice'> | null {
  const correctChoice = getChoiceText(card, language);
  if (!correctChoice) return null;
  const texts = [correctChoice];
  for (const candidate of rankCandidates(card, candidates)) {
    const text = getChoiceText(candidate, language);
    if (!text || texts.map(toTermKey).includes(toTermKey(text))) continue;
    if (!mayShareMeaning(card, candidate, language)) texts.push(text);
    if (texts.length === CHOICE_COUNT) {
      const choices = shuffleForCard(card, 'choice', texts);
      return { mode: 'choice', choices, correctIndex: choices.indexOf(correctChoice) };
    }
  }
  return null;
}
