import { getMatchSpan, findPatternOccurrences, type Occurrence } from './occurrence';
import { escapeRegExp } from '../../model/text';

// Conjugation changes letters inside a syllable block, so verbs are matched as jamo (NFD).
const toJamo = (text: string) => text.normalize('NFD');
const toAlternation = (list: string) => `(?:${list.split(' ').join('|')})`;

const SYLLABLE = '[가-힣]';
const PARTICLE = toAlternation(
  '이 가 은 는 을 를 의 에 서 게 께 한테 와 과 랑 으로 로 도 만 들 부터 까지 보다 처럼 마다 나 요 야 다 고 예요 입니다 입니까 인 었다 었어요 였다 였어요 님 적',
);
/** 하다 and 되다 turn a noun into a verb. */
const VERBALIZER = '[하한할함합해했되된될됩돼됐]';

const PLAIN_ENDING = toAlternation('다 고 지 게 기 는 네 겠 던 자 죠 도록 거나 습니다 습니까');
const ENDING_AFTER_EU = toAlternation('면 며 니 러 려 세요 시 신 셨 십시오 십니다 ᆸ니다 ᆸ니까 ᆸ시다 ᆫ ᆯ ᆷ');
const TRAILING_ENDINGS = `${toAlternation('요 다 고 지 만 서 도 야 어 게 까 래 데 는 를 가 에 던 네 죠 겠 을 으면 으니 습니다 습니까')}*`;

const FINAL_CONSONANT = /[\u11a8-\u11c2]$/;
/** How the last letters of a stem merge with -아 or -어. */
const infinitiveRules: [string, string[]][] = [
  ['하', ['해', '하여']],
  ['르', ['ᆯ라', 'ᆯ러']],
  ['ᅡ', ['ᅡ']],
  ['ᅥ', ['ᅥ']],
  ['ᅢ', ['ᅢ']],
  ['ᅦ', ['ᅦ']],
  ['ᅧ', ['ᅧ']],
  ['ᅩ', ['ᅪ']],
  ['ᅮ', ['ᅯ']],
  ['ᅵ', ['ᅧ']],
  ['ᅬ', ['ᅫ']],
  ['ᅳ', ['ᅡ', 'ᅥ']],
  ['ᆸ', ['워', '와']],
  ['ᆮ', ['ᆯ어', 'ᆯ아']],
  ['ᆺ', ['어', '아']],
  ['ᅡᇂ', ['ᅢ']],
  ['ᅥᇂ', ['ᅢ']],
];
/** How an irregular stem changes before an ending that otherwise takes -으. */
const euStemRules: [string, string[]][] = [
  ['ᆯ', ['', 'ᆯ']],
  ['ᆸ', ['우']],
  ['ᆮ', ['ᆯ으']],
  ['ᆺ', ['으']],
  ['ᇂ', ['']],
];

function applyStemRules(stem: string, rules: [string, string[]][]): string[] {
  return rules
    .filter(([ending]) => stem.endsWith(toJamo(ending)))
    .flatMap(([ending, replacements]) =>
      replacements.map((replacement) => stem.slice(0, -toJamo(ending).length) + replacement),
    );
}

function createConjugationPattern(verb: string): RegExp {
  const stem = toJamo(verb.slice(0, -1));
  const infinitives = [`${stem}아`, `${stem}어`, ...applyStemRules(stem, infinitiveRules)];
  const euStems = FINAL_CONSONANT.test(stem) ? [`${stem}으`, ...applyStemRules(stem, euStemRules)] : [stem];
  const forms = [
    stem + PLAIN_ENDING,
    `${stem.replace(/ᆯ$/, '')}(?:는|네)`,
    `(?:${euStems.join('|')})${ENDING_AFTER_EU}`,
    `(?:${infinitives.join('|')})(?:ᆻ|라)?`,
  ];
  return new RegExp(toJamo(`^(?:${forms.join('|')})${TRAILING_ENDINGS}$`));
}

/** `leadingText` is the part of a phrase that precedes its verb. */
function findConjugatedOccurrences(text: string, leadingText: string, verb: string): Occurrence[] {
  const pattern = createConjugationPattern(verb);
  const candidates = new RegExp(`(?<!${SYLLABLE})${escapeRegExp(leadingText)}(${SYLLABLE}+)`, 'g');
  return Array.from(text.matchAll(candidates))
    .filter(([, word = '']) => pattern.test(toJamo(word)))
    .map((match) => [getMatchSpan(match)]);
}

/** A noun is found without its particles, and a verb or adjective together with its endings. */
export function findKoreanOccurrences(text: string, headword: string): Occurrence[] {
  const verb = new RegExp(`${SYLLABLE}+다$`).exec(headword);
  const boundary = `(?=${VERBALIZER}|${PARTICLE}*(?!${SYLLABLE}))`;
  return [
    ...(verb ? findConjugatedOccurrences(text, headword.slice(0, verb.index), verb[0]) : []),
    ...findPatternOccurrences(text, `(?<!${SYLLABLE})${escapeRegExp(headword)}${boundary}`),
  ];
}
