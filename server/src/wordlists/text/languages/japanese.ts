import { toHiragana } from '@flashcard/core/model/text';
import type { IpadicFeatures } from 'kuromoji';
import { loadJapaneseTokenizer } from '../../../lookup/dictionaries/japanese/tokenizer';
import type { Analyzer, Token } from './analyzer';

// IPADIC's labels: noun, verb, adjective, adverb.
const CONTENT_CLASSES = new Set(['名詞', '動詞', '形容詞', '副詞']);
// Proper noun, numeral, pronoun, suffix, dependent word, special.
const EXCLUDED_SUBCLASSES = new Set(['固有名詞', '数', '代名詞', '接尾', '非自立', '特殊']);
const JAPANESE_WORD = /\p{Script=Han}|^[\p{Script=Hiragana}\p{Script=Katakana}ー]{2,}$/u;

function isContentWord({ pos, pos_detail_1: subclass }: IpadicFeatures): boolean {
  return CONTENT_CLASSES.has(pos) && !EXCLUDED_SUBCLASSES.has(subclass);
}

function createToken({
  surface_form: surface,
  basic_form: lemma,
  reading,
  word_type: type,
}: IpadicFeatures): Token {
  if (type === 'UNKNOWN') return { lemma: surface, kind: 'word' };
  // `reading` belongs to the inflected form.
  return { lemma, kind: 'word', reading: reading && surface === lemma ? toHiragana(reading) : undefined };
}

export async function loadJapaneseAnalyzer(ranks: ReadonlyMap<string, number>): Promise<Analyzer> {
  const tokenizer = await loadJapaneseTokenizer();
  return {
    tokenize: (sentence) =>
      tokenizer
        .tokenize(sentence)
        .filter(isContentWord)
        .map(createToken)
        .filter(({ lemma }) => JAPANESE_WORD.test(lemma)),
    // The frequency list holds verbs and adjectives mostly as stems: 食べ for 食べる.
    getFrequencyRank(lemma) {
      const stem = lemma.replace(/[うくぐすつぬぶむるい]$/, '');
      return ranks.get(stem) ?? ranks.get(lemma) ?? null;
    },
  };
}
