import type { QuestionMode } from '../model/review';
import type { PracticeMode } from '../model/wordbook';
import type { PracticeCard } from './question';
import { shuffleForCard } from './shuffle';

/** The nearest substitutes for a mode that a card cannot support. */
const fallbackModes: Partial<Record<QuestionMode, QuestionMode[]>> = {
  cloze: ['typing'],
  listening: ['typing'],
};

/** Hardest first: production, then recall, then recognition. */
const mixedLevels: { minStabilityDays: number; modes: QuestionMode[] }[] = [
  { minStabilityDays: 21, modes: ['typing', 'cloze', 'listening'] },
  { minStabilityDays: 7, modes: ['reversed'] },
  { minStabilityDays: 0, modes: ['choice'] },
];

/** The modes to try, best first. A flashcard, which every card supports, follows them all. */
export function getModeOrder(card: PracticeCard, practiceMode: PracticeMode): QuestionMode[] {
  if (practiceMode !== 'mixed') return [practiceMode, ...(fallbackModes[practiceMode] ?? [])];
  const { state, stability, intervalDays } = card.schedule;
  if (state === 'new') return [];
  return mixedLevels
    .filter((level) => (stability ?? intervalDays) >= level.minStabilityDays)
    .flatMap((level) => shuffleForCard(card, 'mode', level.modes));
}
