import { limits } from '@flashcard/core/model/limits';
import { collapseWhitespace, truncateText } from '@flashcard/core/model/text';

/** A shorter line is a heading, a list item or a subtitle cue, unless the next line continues it. */
const MIN_WRAPPED_LINE_WIDTH = 55;
const MAX_WRAPPED_LINE_WIDTH = 120;

const UNSPACED_CHARACTER = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}，！？：；（）]`;
const WIDE_CHARACTER = new RegExp(UNSPACED_CHARACTER, 'gu');
const UNSPACED_LINE_BREAK = new RegExp(`(?<=${UNSPACED_CHARACTER})\n(?=${UNSPACED_CHARACTER})`, 'gu');
const INVISIBLE_CHARACTER = /[\u00ad\u200b\ufeff]/g;
/** Normalization takes quadratic time in the length of a run of combining marks. */
const EXCESSIVE_MARK_RUN = /\p{M}{30,}/gu;
const FOOTNOTE_MARK = /\[\d{1,3}\]/g;
const ABBREVIATION = String.raw`(?<!\p{L})(?:\p{Lu}|Mr|Mrs|Ms|Dr|Prof|St|Mt|No|Fig|vs|e\.g|i\.e)`;
const SENTENCE_BOUNDARY = new RegExp(
  [
    String.raw`(?<=(?:(?<!${ABBREVIATION})\.|[!?؟।])["'”’»)]{0,2}) (?![\p{Ll}»])`,
    String.raw`(?<=[。！？][”’]?)(?![。！？”’」』）])`,
    '(?<=」)(?=「)',
  ].join('|'),
  'u',
);
const CLAUSE_SEPARATORS = ['; ', '；', ', ', '，', '、', ' '];

function isWrappedLine(line: string, nextLine: string): boolean {
  if (line === '' || nextLine === '') return false;
  if (/^\p{Ll}/u.test(nextLine) || /[,，、]$/.test(line)) return true;
  const width = line.length + (line.match(WIDE_CHARACTER)?.length ?? 0);
  return width >= MIN_WRAPPED_LINE_WIDTH && width <= MAX_WRAPPED_LINE_WIDTH && !/^[-*•#]/.test(nextLine);
}

/** Joins the lines that an email, a PDF or a subtitle file broke in mid-sentence. */
function splitParagraphs(text: string): string[] {
  const lines = text.split(/\r\n?|\n/).map(collapseWhitespace);
  return lines
    .map((line, index) => line + (isWrappedLine(line, lines[index + 1] ?? '') ? '\n' : '\n\n'))
    .join('')
    .replace(UNSPACED_LINE_BREAK, '')
    .replace(/(?<=\p{L}-)\n(?=\p{Ll})/gu, '')
    .split('\n\n')
    .map(collapseWhitespace);
}

function* splitLongSentence(sentence: string): Generator<string> {
  let start = 0;
  while (sentence.length - start > limits.sentenceLength) {
    const head = truncateText(
      sentence.slice(start, start + limits.sentenceLength + 1),
      limits.sentenceLength,
    );
    const separatorIndex = CLAUSE_SEPARATORS.map((separator) => head.lastIndexOf(separator)).find(
      (index) => index > head.length / 4,
    );
    const part = separatorIndex === undefined ? head : head.slice(0, separatorIndex + 1);
    yield part.trim();
    start += part.length;
  }
  yield sentence.slice(start).trim();
}

/** No sentence exceeds `limits.sentenceLength`, which also bounds the cost of tokenizing one. */
export function* splitSentences(text: string): Generator<string> {
  const cleanText = text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(FOOTNOTE_MARK, '')
    .replace(EXCESSIVE_MARK_RUN, '')
    .normalize('NFC');
  for (const paragraph of splitParagraphs(cleanText)) {
    if (paragraph === '') continue;
    for (const sentence of paragraph.split(SENTENCE_BOUNDARY)) yield* splitLongSentence(sentence);
  }
}
