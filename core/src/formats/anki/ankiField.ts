import { convertHtmlToText, RUBY_END, RUBY_SEPARATOR, RUBY_START } from './htmlText';

const MARKUP =
  /<\/[a-z][a-z0-9]*>|[^\s,;"]\s?<br ?\/?>|<img\s[^<>]*src=|&(nbsp|amp|quot|#x?\d+);|\[sound:|\{\{c\d+::/i;
const SOUND = /\[sound:[^\][]*\]|\[anki:play:[^\][]*\]/g;
const CLOZE_TOKEN = /(\{\{c\d[\d,]*::|\}\})/;
const BRACKET_RUBY = /(?:^| |(?<=[>\]\n]))([^ >[\]\n]+)\[([^\][]+)\]/g;
const KANJI = /\p{sc=Han}/u;
const KANA_ONLY = /^[\p{sc=Hiragana}\p{sc=Katakana}ー・]+$/u;
const RUBY_DELIMITERS = RUBY_START + RUBY_SEPARATOR + RUBY_END;
const RUBY_OR_DELIMITER = new RegExp(
  `${RUBY_START}([^${RUBY_DELIMITERS}]*)${RUBY_SEPARATOR}([^${RUBY_DELIMITERS}]*)${RUBY_END}|[${RUBY_DELIMITERS}]`,
  'g',
);

export interface FieldText {
  /** 今日は雨 */
  text: string;
  /** きょうはあめ; absent without ruby. */
  reading?: string;
  /** 今日(きょう)は雨(あめ); absent without ruby. */
  annotatedText?: string;
  clozeHints?: string[];
}

export function containsMarkup(text: string): boolean {
  return MARKUP.test(text);
}

export function splitAnkiTags(tags: string): string[] {
  return tags.trim().split(/[ \u3000]+/);
}

/** Replaces each cloze, nested ones included, by its answer, and appends its hint to `hints`. */
function revealClozes(field: string, hints: string[]): string {
  const enclosingTexts: string[] = [];
  let text = '';
  for (const token of field.split(CLOZE_TOKEN)) {
    if (token === '}}' && enclosingTexts.length > 0) {
      const [answer = '', ...hintParts] = text.startsWith('image-occlusion:') ? [] : text.split('::');
      if (hintParts.length > 0) hints.push(hintParts.join('::'));
      text = enclosingTexts.pop() + answer;
    } else if (token !== '}}' && CLOZE_TOKEN.test(token)) {
      enclosingTexts.push(text);
      text = '';
    } else {
      text += token;
    }
  }
  return enclosingTexts.join('') + text;
}

/** Unless a template treats the field as furigana, only kana after kanji counts: "give [sb]" is text. */
function markBracketRuby(field: string, isFurigana: boolean): string {
  return field.replace(BRACKET_RUBY, (match, base: string, reading: string) =>
    isFurigana || (KANJI.test(base) && KANA_ONLY.test(reading))
      ? RUBY_START + base + RUBY_SEPARATOR + reading + RUBY_END
      : match,
  );
}

/** Removes HTML, sound references and cloze markers from a field, and separates its furigana. */
export function readAnkiField(field: string, isHtml: boolean, isFurigana: boolean): FieldText {
  const hints: string[] = [];
  let text = field.includes('{{c') ? revealClozes(field, hints) : field;
  if (text.includes('[')) {
    const spacedText = isHtml ? text.replaceAll('&nbsp;', ' ') : text;
    text = markBracketRuby(spacedText.replace(SOUND, ''), isFurigana);
  }
  if (isHtml) text = convertHtmlToText(text);
  const clozeHints = isHtml ? hints.map(convertHtmlToText) : hints;
  if (!text.includes(RUBY_START)) return { text, clozeHints };

  const annotateRuby = (_match: string, base?: string, reading?: string) =>
    base ? `${base}(${reading})` : '';
  return {
    text: text.replace(RUBY_OR_DELIMITER, '$1'),
    reading: text.includes(RUBY_END) ? text.replace(RUBY_OR_DELIMITER, '$2') : undefined,
    annotatedText: text.replace(RUBY_OR_DELIMITER, annotateRuby),
    clozeHints,
  };
}
