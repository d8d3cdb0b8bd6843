import { toHiragana } from '@flashcard/core/model/text';
import type { IpadicFeatures } from 'kuromoji';
import { loadJapaneseTokenizer } from '../../../lookup/dictionaries/japanese/tokenizer';
import type { Analyzer, Token } from './analyzer';
import type { WordRanks } from './commonWords';

// IPADIC's labels: noun, verb, adjective, adverb.
const CONTENT_CLASSES = new Set(['名詞', '動詞', '形容詞', '副詞']);
// Proper noun, numeral, pronoun, suffix, dependent word, special.
const EXCLUDED_SUBCLASSES = new Set(['固有名詞', '数', '代名詞', '接尾', '非自立', '特殊']);
const JAPANESE_WORD = /\p{Script=Han}|^[\p{Script=Hiragana}\p{Script=Katakana}ー]{2,}$/u;
const KATAKANA_WORD = /^[\p{Script=Katakana}ー]+$/u;
const MIN_LOANWORD_PART_LENGTH = 4;

function isContentWord({ pos, pos_detail_1: subclass }: IpadicFeatures): boolean {
  return CONTENT_CLASSES.has(pos) && !EXCLUDED_SUBCLASSES.has(subclass);
}

/** kuromoji cuts a loanword that it lacks into short ones that it has: メン and テナー for メンテナー. */
function isLoanwordFragment(morphemes: IpadicFeatures[], index: number): boolean {
  const isKatakana = (offset: number) => KATAKANA_WORD.test(morphemes[index + offset]?.surface_form ?? '');
  const isShort = (morphemes[index]?.surface_form.length ?? 0) < MIN_LOANWORD_PART_LENGTH;
  return isShort && isKatakana(0) && (isKatakana(-1) || isKatakana(1));
}

function createToken({
  surface_form: surface,
  basic_form: lemma,
  reading,
  word_type: type,
}: IpadicFeatures): Token {
  if (type === 'UNKNOWN') return { lemma: surface, kind: 'word' };
  // `reading` belongs to the inflected form.
  const hasLemmaReading = reading !== undefined && surface === lemma && !KATAKANA_WORD.test(lemma);
  return { lemma, kind: 'word', reading: hasLemmaReading ? toHiragana(reading) : undefined };
}

export async function loadJapaneseAnalyzer(ranks: WordRanks): Promise<Analyzer> {
  const tokenizer = await loadJapaneseTokenizer();
  return {
    findsLemmas: true,
    tokenize: (sentence) =>
      tokenizer
        .tokenize(sentence)
        .filter(
          (morpheme, index, morphemes) => isContentWord(morpheme) && !isLoanwordFragment(morphemes, index),
        )
        .map(createToken)
        .filter(({ lemma }) => JAPANESE_WORD.test(lemma)),
    // The frequency list holds many words as stems: 食べ for 食べる, 本当 for 本当に, 願い for お願い.
    getFrequencyRank(lemma) {
      const forms = [lemma, lemma.replace(/[うくぐすつぬぶむるいにか]$/, ''), lemma.replace(/^[おご]/, '')];
      return Math.min(...forms.map((form) => ranks.get(form) ?? Infinity));
    },
  };
}
