import irregularVerbTable from 'english-verbs-irregular/dist/verbs.json';
import type { WordClass } from '../wordClass';

/** Shorter words have no regular forms: "as", "bed" and "his" are not forms of "a", "be" and "hi". */
const MIN_REGULAR_LENGTH = 3;

export const PHRASAL_PARTICLES = new Set(
  'about across along apart around aside away back down forward in off on out over round through together up'.split(
    ' ',
  ),
);

const pastForms = new Map<string, string[][]>(Object.entries(irregularVerbTable));

const otherIrregularForms = new Map(
  Object.entries({
    bad: 'worse worst',
    be: 'am is are being',
    do: 'does doing',
    far: 'farther farthest further furthest',
    go: 'goes going',
    good: 'better best',
    have: 'has',
    ox: 'oxen',
    person: 'people',
  }),
);

const irregularPluralRules: [RegExp, string][] = [
  [/man$/, 'men'],
  [/child$/, 'children'],
  [/(?<=^f|^t|^g)oo(?=t$|th$|se$)/, 'ee'],
  [/(?<=^[lm])ouse$/, 'ice'],
  [/(?<=l|ea|oa|ie|oo|ar)f$|(?<=kni|li|wi)fe$/, 'ves'],
  [/(?<=.[sx])is$/, 'es'],
  [/(?<=.{4})us$/, 'i'],
  [/(?<=.{3})um$|(?<=eri|men)on$/, 'a'],
  [/(?<=.{3})[ei]x$/, 'ices'],
  [/(?<=.{3})a$/, 'ae'],
];

function appendSuffixS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (word.endsWith('z')) return [`${word}es`, `${word}zes`];
  if (/(s|x|sh)$/.test(word)) return [`${word}es`];
  return /(o|ch)$/.test(word) ? [`${word}s`, `${word}es`] : [`${word}s`];
}

/** Applies the spelling rules of a suffix that starts with a vowel: -ed, -ing, -er or -est. */
function appendVowelSuffix(word: string, suffix: string): string[] {
  const stem = word.slice(0, -1);
  if (suffix === 'ing' && word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
  if (suffix === 'ing' && /[eoy]e$/.test(word)) return [`${word}ing`];
  // "seed" and "thing" are not forms of "see" and "the".
  if (word.endsWith('e')) return /^.[eh]e$/.test(word) ? [] : [stem + suffix];
  if (suffix !== 'ing' && /[^aeiou]y$/.test(word)) return [`${stem}i${suffix}`];
  if (word.endsWith('ic')) return [`${word}k${suffix}`];
  if (!/([^aeiou]|qu)[aeiou][^aeiouwxy]$/.test(word)) return [word + suffix];
  // One syllable always doubles, so "cared" is not a form of "car". Longer words double by stress.
  const doubled = word + word.slice(-1) + suffix;
  return /^([^aeiouy]|qu|^y)*[aeiou].$/.test(word) ? [doubled] : [doubled, word + suffix];
}

export function getEnglishForms(word: string, wordClasses: WordClass[]): string[] {
  const irregularForms = [
    ...(pastForms.get(word)?.flat() ?? []),
    ...(otherIrregularForms.get(word)?.split(' ') ?? []),
  ];
  if (word.length < MIN_REGULAR_LENGTH) return irregularForms;
  // Only a known adjective takes -er and -est: "corner" and "forest" are not forms of "corn" and "for".
  const suffixes = wordClasses.includes('adjective') ? ['ed', 'ing', 'er', 'est'] : ['ed', 'ing'];
  return [
    ...irregularForms,
    ...irregularPluralRules.map(([ending, replacement]) => word.replace(ending, replacement)),
    ...appendSuffixS(word),
    ...suffixes.flatMap((suffix) => appendVowelSuffix(word, suffix)),
  ];
}
