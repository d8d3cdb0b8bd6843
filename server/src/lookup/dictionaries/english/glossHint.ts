import { countSharedStems, listContentStems } from '../contextRanking';
import { MAX_MEANING_COUNT } from '../dictionary';
import { noLabels, type EnglishSense } from './senses';

/** "to jump" is a verb and "a coil" a noun. Any other clause is no verb, if the word has a choice. */
function filterByClausePos(senses: EnglishSense[], clause: string): EnglishSense[] {
  const clausePos = /^to /.test(clause)
    ? 'verb'
    : /^(an?|the|one|someone|something) /.test(clause)
      ? 'noun'
      : undefined;
  const fittingSenses = senses.filter(({ pos }) => (clausePos ? pos === clausePos : pos !== 'verb'));
  return clausePos || fittingSenses.length > 0 ? fittingSenses : senses;
}

function sharesWording({ gloss, spelling, synset }: EnglishSense, clause: string): boolean {
  const clauseStems = listContentStems(clause);
  const synonyms = (synset?.words ?? []).filter((word) => word !== spelling);
  const sharedCount = countSharedStems(
    clauseStems,
    listContentStems([gloss, synset?.definition, ...synonyms].join(' ')),
  );
  return sharedCount >= 2 || (sharedCount === 1 && clauseStems.size <= 3);
}

/**
 * The sense that each clause of `glossHint` describes. Without any, the likeliest sense is returned without its
 * synset, example and labels, so that nothing of a different meaning is shown beside the hint.
 */
export function selectHintedSenses(rankedSenses: EnglishSense[], glossHint: string): EnglishSense[] {
  const clauses = glossHint
    .toLowerCase()
    .split(';')
    .map((clause) => clause.trim());
  const matchedSenses = clauses.flatMap((clause) => {
    const candidates = filterByClausePos(rankedSenses, clause);
    return candidates.length === 1
      ? candidates
      : (candidates.find((sense) => sharesWording(sense, clause)) ?? []);
  });
  if (matchedSenses.length > 0) return [...new Set(matchedSenses)].slice(0, MAX_MEANING_COUNT);
  const sense = filterByClausePos(rankedSenses, clauses[0] ?? '')[0] ?? rankedSenses[0];
  return sense ? [{ ...sense, synset: undefined, example: undefined, labels: noLabels }] : [];
}
