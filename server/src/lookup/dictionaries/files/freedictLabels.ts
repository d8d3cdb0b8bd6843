import { createTagTranslator, type SenseLabels } from '../dictionary';

// prettier-ignore
export const translatePosTags = createTagTranslator({
  n: 'noun', pl: 'noun', masc: 'noun', fem: 'noun', neut: 'noun', v: 'verb', vt: 'verb', vi: 'verb',
  adj: 'adjective', adv: 'adverb', pron: 'pronoun', prep: 'preposition', conj: 'conjunction',
  art: 'determiner', int: 'interjection', interj: 'interjection', num: 'numeral',
});

// prettier-ignore
const translateRegisters = createTagTranslator({
  'ugs.': 'informal', 'coll.': 'informal', slang: 'slang', 'geh.': 'formal', formal: 'formal',
  'poet.': 'literary', 'obs.': 'old-fashioned', dated: 'old-fashioned', archaic: 'old-fashioned',
  veraltet: 'old-fashioned', veraltend: 'old-fashioned', 'übtr.': 'figurative', 'fig.': 'figurative',
  'humor.': 'humorous', 'pej.': 'disapproving', 'vulg.': 'offensive',
});

// prettier-ignore
const translateSubjects = createTagTranslator({
  'med.': 'medicine', 'jur.': 'law', 'econ.': 'economics', 'fin.': 'finance',
  'comp.': 'computing', 'math.': 'mathematics', 'phys.': 'physics', 'chem.': 'chemistry',
  'biol.': 'biology', 'techn.': 'engineering', 'mach.': 'engineering', 'electr.': 'electronics',
  'constr.': 'construction', 'mus.': 'music', sport: 'sport', 'mil.': 'military', 'pol.': 'politics',
  'adm.': 'administration', 'ling.': 'linguistics', 'aviat.': 'aviation', 'naut.': 'nautical',
  'relig.': 'religion', 'min.': 'mining',
});

const translateRegions = createTagTranslator({ 'Ös.': 'Austria', 'Schw.': 'Switzerland' });

/** `labels` are the texts in square brackets, such as "ugs.". */
export function translateLabels(labels: string[]): SenseLabels {
  return {
    registers: translateRegisters(labels),
    subjects: translateSubjects(labels),
    regions: translateRegions(labels),
  };
}
