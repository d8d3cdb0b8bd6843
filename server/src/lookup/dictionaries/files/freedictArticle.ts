import type { Example } from '@flashcard/core/model/primitives';
import { collapseWhitespace } from '@flashcard/core/model/text';
import { listDistinct, type SenseLabels } from '../dictionary';
import { translateLabels, translatePosTags } from './freedictLabels';

const MAX_EQUIVALENT_COUNT = 3;
const PLACEHOLDER_PATTERN = /^(?:(?:etw\.|jd[mns]?\.|sich)[/ ])+|[/ ](?:sb|sth)\./g;
const ANNOTATION_LINE_PATTERN = /^\s+(?:"|Note:|Synonyms?:|see:|See also)/;
const VOWELS = 'aeiouyæøœɐɑɒɔəɛɜɪʊʌʏː\u0303';
/** The consonants that open a syllable: all those of a word's start, else one, or a usual cluster. */
const STRESSED_ONSET_PATTERN = new RegExp(
  `((?<=^| )[^${VOWELS} ˈˌ]+|(?:ʃ?[pt][rɾ]|[bdkɡfβðɣ][rɾ]|[pbkɡfβɣ]l|ʃ[ptlmnvr]|t[sʃ]|pf|[^${VOWELS} ˈˌŋ])[jw]?)([ˈˌ])(?=[${VOWELS}])`,
  'g',
);

export interface FreeDictArticle extends SenseLabels {
  /** Without placeholder objects: "verstehen" for "etw. verstehen". */
  headword: string;
  isReflexive: boolean;
  phonetic: string;
  /** The grammar tags of the headword, such as "neut", "n" and "sg". */
  tags: string[];
  pos: string;
  glosses: string[];
  examples: Example[];
  synonyms: string[];
  /** Inflected forms and related phrases. */
  references: string[];
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

export function removePlaceholders(phrase: string): string {
  return phrase.replace(PLACEHOLDER_PATTERN, '');
}

function listTags(line: string): string[] {
  return listCaptures(line, /<([^>]*)>/g).flatMap((tags) => tags.split(', '));
}

function findLabels(text: string): SenseLabels {
  return translateLabels(listCaptures(text, /\[([^\]]*)\]/g));
}

/** Many transcriptions put the stress mark before the vowel, and have "??" for some sounds. */
function formatPhonetic(transcription: string | undefined): string {
  return !transcription || /[?(]/.test(transcription)
    ? ''
    : `/${transcription.replace(STRESSED_ONSET_PATTERN, '$2$1')}/`;
}

function splitEquivalents(line: string): string[] {
  return line.replace(/^\d+\. /, '').split(/, (?![^<]*>)/);
}

/** Further equivalents are dropped if they have a register of their own, as "dawg" has after "dog". */
function formatGloss(line: string): string {
  const equivalents = splitEquivalents(line)
    .filter((equivalent, index) => index === 0 || findLabels(equivalent).registers.length === 0)
    .map((equivalent) =>
      equivalent
        .replace(/ <(masc|fem|neut)>/g, (_, gender: string) => ` (${gender[0]}.)`)
        .replace(/<[^>]*>|\[[^\]]*\]|\/[^/]*[ˈˌ][^/]*\//g, ' '),
    );
  return listDistinct(equivalents.map(collapseWhitespace)).slice(0, MAX_EQUIVALENT_COUNT).join(', ');
}

/** "understand" for "understand sth., see". */
export function getFirstEquivalent(gloss: string): string {
  return removePlaceholders(gloss.replace(/,.*/, ''));
}

/** Parses "headword /IPA/ <tags>", followed by lines of glosses, examples and cross-references. */
export function parseFreeDictArticle(text: string): FreeDictArticle {
  const [headLine = '', ...lines] = text.split('\n');
  const fullHeadword = headLine.replace(/ [/<].*/, '').trim();
  const headword = removePlaceholders(fullHeadword);
  const glossLines = lines.filter((line) => line.trim() && !ANNOTATION_LINE_PATTERN.test(line));
  const listLinks = (linePattern: RegExp) =>
    listCaptures(lines.find((line) => linePattern.test(line)) ?? '', /\{([^}]*)\}/g);
  const tags = listTags(headLine);
  return {
    headword,
    isReflexive: fullHeadword.startsWith('sich '),
    phonetic: headword === fullHeadword ? formatPhonetic(/ \/([^/]+)\//.exec(headLine)?.[1]) : '',
    tags,
    pos: translatePosTags([...tags, ...glossLines.flatMap(listTags)])[0] ?? '',
    glosses: listDistinct(glossLines.map(formatGloss)),
    examples: [...text.matchAll(/^ +"(.+)" +- (.+)$/gm)].map(([, src = '', tgt = '']) => ({ src, tgt })),
    synonyms: listLinks(/^\s+Synonyms?:/).map(removePlaceholders),
    references: listLinks(/^\s+see:/),
    ...findLabels(glossLines[0] ?? ''),
    registers: findLabels(splitEquivalents(glossLines[0] ?? '')[0] ?? '').registers,
  };
}
