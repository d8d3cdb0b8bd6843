import { setImmediate } from 'node:timers/promises';
import { Jieba } from '@node-rs/jieba';
import { createLazyLoader } from '../../../lookup/dictionaries/loading';
import type { Lexicon } from '../../../lookup/dictionaries/types';
import type { Analyzer, Token } from './analyzer';
import type { WordRanks } from './commonWords';

const HAN_WORD = /^\p{Script=Han}+$/u;
const NUMBER = /^第?[〇零一二两兩三四五六七八九十百千万萬亿億几幾]+$/;
/** Jieba's part-of-speech tags for the names of people, places and organisations. */
const NAME_TAG = /^n[rst]/;
const LINE_FEED = 0x0a;
const DICTIONARY_CHUNK_BYTES = 64 * 1024;

/** Loads the dictionary in chunks of whole lines, because loading it at once blocks the event loop. */
const loadSegmenter = createLazyLoader(async () => {
  const { dict } = await import('@node-rs/jieba/dict.js');
  const segmenter = new Jieba();
  for (let start = 0; start < dict.length;) {
    const end = dict.indexOf(LINE_FEED, start + DICTIONARY_CHUNK_BYTES) + 1 || dict.length;
    segmenter.loadDict(dict.subarray(start, end));
    start = end;
    await setImmediate();
  }
  return segmenter;
});

/** Splits a compound that the dictionary lacks into its longest headwords of two or more characters. */
function splitCompound(lexicon: Lexicon, compound: string): string[] {
  for (let end = compound.length; end >= 2; end--) {
    const prefix = compound.slice(0, end);
    if (lexicon.hasHeadword(prefix)) return [prefix, ...splitCompound(lexicon, compound.slice(end))];
  }
  return compound.length > 2 ? splitCompound(lexicon, compound.slice(1)) : [];
}

/** `spokenRanks` supplements the lexicon's ranks, which come from the press. */
export async function loadChineseAnalyzer(lexicon: Lexicon, spokenRanks: WordRanks): Promise<Analyzer> {
  const segmenter = await loadSegmenter();
  return {
    findsLemmas: true,
    tokenize: (sentence) =>
      segmenter
        .tag(sentence, true)
        .filter(({ word }) => HAN_WORD.test(word))
        .flatMap(({ word, tag }) => {
          if (lexicon.hasHeadword(word)) return [word];
          return NAME_TAG.test(tag) ? [] : splitCompound(lexicon, word);
        })
        .filter((word) => !NUMBER.test(word))
        .map((lemma): Token => ({ lemma, kind: 'word' })),
    getFrequencyRank: (lemma) =>
      Math.min(lexicon.getFrequencyRank(lemma) ?? Infinity, spokenRanks.get(lemma) ?? Infinity),
  };
}
