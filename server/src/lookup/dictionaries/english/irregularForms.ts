import { groupBy } from '@flashcard/core/model/arrays';
import nounExceptions from 'wink-lexicon/src/wn-noun-exceptions.js';
import { listDistinct } from '../dictionary';
import type { EnglishData } from './englishData';

const pluralsByLemma = groupBy(Object.keys(nounExceptions), (plural) => nounExceptions[plural]);

/** WordNet also lists plurals that nobody uses ("camerae"), so the subtitles decide. */
function formatPlural({ frequencies }: EnglishData, lemma: string): string {
  const countUses = (form: string) => frequencies.formCounts.get(form) ?? 0;
  const plural = (pluralsByLemma.get(lemma) ?? [lemma.replace(/man$/, 'men')]).find(
    (form) =>
      form !== lemma &&
      !form.endsWith('ies') &&
      countUses(form) > countUses(`${lemma}s`) + countUses(`${lemma}es`),
  );
  return plural ? `plural: ${plural}` : '';
}

function formatPrincipalParts({ irregularVerbs }: EnglishData, lemma: string): string {
  const [verb = ''] = lemma.split(' ');
  const conjugations = irregularVerbs.get(verb) ?? [];
  if (conjugations.flat().every((form) => form.startsWith(verb) && form !== verb && form.endsWith('ed')))
    return '';
  const formatColumn = (column: number) => listDistinct(conjugations.map((forms) => forms[column])).join('/');
  return `${verb} – ${formatColumn(0)} – ${formatColumn(1)}`;
}

/** Such as "go – went – gone" or "plural: children". Empty for a regular word. */
export function formatIrregularForms(data: EnglishData, lemma: string, partsOfSpeech: string[]): string {
  return listDistinct([
    partsOfSpeech.includes('verb') ? formatPrincipalParts(data, lemma) : '',
    partsOfSpeech.includes('noun') ? formatPlural(data, lemma) : '',
  ]).join('; ');
}
