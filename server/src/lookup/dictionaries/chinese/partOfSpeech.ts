import { createTagTranslator } from '../dictionary';

/** jieba's tags for names and verbs are left out: the first are unreliable, and glosses show the second. */
// prettier-ignore
const translateTags = createTagTranslator({
  n: 'noun', t: 'noun', s: 'noun', nt: 'noun', a: 'adjective', ad: 'adjective', an: 'adjective',
  z: 'adjective', d: 'adverb', r: 'pronoun', p: 'preposition', c: 'conjunction', e: 'interjection', y: 'particle',
});

/** CC-CEDICT has no parts of speech, so this reads the wording of `gloss`, then jieba's `tag`. May be empty. */
export function inferPos(gloss: string, tag = ''): string {
  if (gloss.includes('(idiom')) return 'expression';
  if (/^(?:\([^)]*\) )*to (?!the |an? |some )/.test(gloss)) return 'verb';
  return tag.startsWith('u') ? 'particle' : (translateTags([tag])[0] ?? '');
}
