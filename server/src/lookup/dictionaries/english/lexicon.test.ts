import { expect, test } from 'vitest';
import { everydaySenses } from './data/everydaySenses';
import { loadEnglishData } from './englishData';
import { loadEnglishLexicon } from './lexicon';
import { findInflections } from './morphology';
import { listSenses } from './senses';
import { contentWordSenses } from './supplement';

const lexicon = await loadEnglishLexicon();
const { wordnet } = await loadEnglishData();

test.each([
  ['Saw', ['see', 'saw']],
  ['building', ['building', 'build']],
  ['was', ['be', 'was']],
  ['its', ['its']],
  ['qzxv', []],
])('the lemmas of %s are %j', (form, expected) => {
  expect(lexicon.findLemmas(form)).toEqual(expected);
});

test('an inflected form has the frequency rank of its lemma', () => {
  expect(lexicon.getFrequencyRank('children')).toBe(lexicon.getFrequencyRank('child'));
  expect(lexicon.getFrequencyRank('child')).toBeLessThan(lexicon.getFrequencyRank('ephemeral'));
});

test('a phrasal verb is a known verb with particles', () => {
  expect(['give up', 'put up with', 'take place', 'table up', 'give'].filter(lexicon.isPhrasalVerb)).toEqual([
    'give up',
    'put up with',
  ]);
});

test('every reworded sense finds its WordNet definition', () => {
  const unmatched = [...contentWordSenses.keys()].filter((lemma) =>
    listSenses(wordnet, lemma, []).some((sense) => sense.replacedPhrase && !sense.synset),
  );
  expect(unmatched).toEqual([]);
});

test('every everyday sense finds its WordNet definition', () => {
  const unmatched = [...everydaySenses].filter(([lemma, phrases]) => {
    const senses = listSenses(wordnet, lemma, findInflections(wordnet, lemma));
    return phrases.some((phrase, index) => !senses[index].gloss.includes(phrase));
  });
  expect(unmatched).toEqual([]);
});
