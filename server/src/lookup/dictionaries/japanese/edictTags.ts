import { createTagTranslator, type SenseLabels } from '../dictionary';

const posPatterns: [RegExp, string][] = [
  [/^(v[1245kzrn]|vs-|aux-v)/, 'verb'],
  [/^(adj-|aux-adj)/, 'adjective'],
  [/^adv(-to)?$/, 'adverb'],
  [/^n(-\w+)?$/, 'noun'],
  [/^pn$/, 'pronoun'],
  [/^conj$/, 'conjunction'],
  [/^int$/, 'interjection'],
  [/^num$/, 'numeral'],
  [/^prt$/, 'particle'],
  [/^exp$/, 'expression'],
];

const grammarPatterns: [RegExp, string][] = [
  [/^v1/, 'ichidan verb'],
  [/^v5/, 'godan verb'],
  [/^(vk|vs-[is])$/, 'irregular verb'],
  [/^vs$/, 'verb with する'],
  [/^vt$/, 'transitive'],
  [/^vi$/, 'intransitive'],
  [/^adj-ix?$/, 'い-adjective'],
  [/^adj-na$/, 'な-adjective'],
  [/^ctr$/, 'counter'],
];

// prettier-ignore
const translateRegisters = createTagTranslator({
  col: 'informal', fam: 'informal', sl: 'slang', 'net-sl': 'slang', 'm-sl': 'slang', form: 'formal',
  litf: 'literary', poet: 'literary', arch: 'old-fashioned', obs: 'old-fashioned', dated: 'old-fashioned',
  hon: 'honorific', pol: 'polite', hum: 'humble', joc: 'humorous', derog: 'disapproving',
  vulg: 'offensive', sens: 'offensive', X: 'offensive',
});

// prettier-ignore
const translateSubjects = createTagTranslator({
  comp: 'computing', food: 'food', Buddh: 'Buddhism', math: 'mathematics', med: 'medicine',
  ling: 'linguistics', gramm: 'grammar', sports: 'sport', music: 'music', sumo: 'sumo', baseb: 'baseball',
  astron: 'astronomy', physics: 'physics', chem: 'chemistry', law: 'law', biol: 'biology', anat: 'anatomy',
  geol: 'geology', finc: 'finance', econ: 'economics', bus: 'business', bot: 'botany', zool: 'zoology',
  mil: 'military', archit: 'architecture', engr: 'engineering', mahj: 'mahjong', shogi: 'shogi',
  MA: 'martial arts', hanaf: 'hanafuda', Shinto: 'Shinto', Christn: 'Christianity', geom: 'geometry',
  vidg: 'video games', pharm: 'pharmacy', physiol: 'physiology', biochem: 'biochemistry', stat: 'statistics',
});

/** Sense numbers, dialect codes such as "ksb:", and notes on spelling and word formation. */
const UNSHOWN_TAG_PATTERN =
  /^(\d+|[a-z]+:|P|u[kK]|[io][kK]|io|rK|ateji|gikun|abbr|on-mim|yoji|obsc|rare|id|proverb|quote|suf|pref|aux|cop(-da)?|unc|chn|male|fem|hist|tradem)$/;

function matchTags(patterns: [RegExp, string][], tags: string[]): string[] {
  return tags.flatMap((tag) => patterns.find(([pattern]) => pattern.test(tag))?.[1] ?? []);
}

export function translatePosTags(tags: string[]): string | undefined {
  return matchTags(posPatterns, tags)[0];
}

/** Such as "ichidan verb, transitive". */
export function formatGrammarTags(tags: string[]): string {
  return matchTags(grammarPatterns, tags).join(', ');
}

export function translateLabelTags(tags: string[]): SenseLabels {
  return { registers: translateRegisters(tags), subjects: translateSubjects(tags), regions: [] };
}

/** Tells a tag from the start of a gloss such as "(small) boat". */
export function isEdictTag(tag: string): boolean {
  const translations = [
    ...matchTags(posPatterns, [tag]),
    ...matchTags(grammarPatterns, [tag]),
    ...translateRegisters([tag]),
    ...translateSubjects([tag]),
  ];
  return translations.length > 0 || UNSHOWN_TAG_PATTERN.test(tag);
}
