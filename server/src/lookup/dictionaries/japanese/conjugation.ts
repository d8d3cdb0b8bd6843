import type { IpadicFeatures } from 'kuromoji';
import { listDistinct } from '../dictionary';
import { loadJapaneseTokenizer } from './tokenizer';

const POTENTIAL_STEM_ENDINGS = 'えけげせてねべめれ';
const DICTIONARY_ENDINGS = 'うくぐすつぬぶむる';

/** Particles, auxiliaries, suffixes and punctuation, by their IPADIC categories. */
function isEnding({ pos, pos_detail_1: subcategory }: IpadicFeatures): boolean {
  return ['助詞', '助動詞', '記号'].includes(pos) || ['非自立', '接尾'].includes(subcategory);
}

function getBaseForm(token: IpadicFeatures): string {
  return token.basic_form === '*' ? token.surface_form : token.basic_form;
}

/** IPADIC lists potential forms such as 書ける as verbs of their own. */
function removePotentialEnding(verb: string): string {
  const index = POTENTIAL_STEM_ENDINGS.indexOf(verb.at(-2) ?? '-');
  return verb.endsWith('る') && index !== -1 ? verb.slice(0, -2) + DICTIONARY_ENDINGS[index] : verb;
}

/** Possible dictionary forms of a conjugated word, likeliest first: 食べる for 食べませんでした. */
export async function listDictionaryForms(text: string): Promise<string[]> {
  const tokens = (await loadJapaneseTokenizer()).tokenize(text);
  const headIndex = Math.max(
    tokens.findLastIndex((token) => !isEnding(token)),
    0,
  );
  const head = tokens[headIndex];
  if (!head) return [];
  const prefix = tokens
    .slice(0, headIndex)
    .map((token) => token.surface_form)
    .join('');
  const baseForm = getBaseForm(head);
  return listDistinct([
    prefix + baseForm,
    prefix + removePotentialEnding(baseForm),
    ['する', 'できる'].includes(baseForm) ? prefix : '',
  ]);
}

export async function listContentWords(text: string): Promise<string[]> {
  return (await loadJapaneseTokenizer())
    .tokenize(text)
    .filter((token) => !isEnding(token))
    .map(getBaseForm);
}
