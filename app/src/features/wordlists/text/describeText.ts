import { resolveSourceLanguage } from '@flashcard/core/model/detectLanguage';
import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import { languages } from '@flashcard/core/model/languageTable';
import { truncateText } from '@flashcard/core/model/text';

const DETECTION_SAMPLE_LENGTH = 600;
const MAX_TITLE_LENGTH = 40;

/** The learner can correct this guess, so it always names a language. */
export function guessTextLanguage(text: string, studyLang: string): string {
  const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
  const countMatches = (pattern: RegExp) => sample.match(pattern)?.length ?? 0;
  // Texts in other scripts often quote Latin names and terms.
  const isMostlyLatin = countMatches(/\p{Script=Latin}+/gu) > countMatches(/[^\P{L}\p{Script=Latin}]/gu);
  const mainScriptSample = sample.replace(
    isMostlyLatin ? /[^\P{L}\p{Script=Latin}]/gu : /\p{Script=Latin}/gu,
    '',
  );
  if (/\p{Script=Hiragana}/u.test(mainScriptSample)) return 'ja';
  const fallbackTags = [studyLang, 'en', 'zh-Hans', ...languages.map(({ tag }) => tag)];
  const resolvedTag = resolveSourceLanguage(mainScriptSample, AUTO_LANGUAGE, fallbackTags);
  return [resolvedTag, studyLang].find((tag) => tag !== AUTO_LANGUAGE) ?? 'en';
}

/** The start of the first line, cut at a word boundary. */
export function deriveTextTitle(text: string): string {
  const [firstLine = ''] = text.trim().split('\n', 1);
  if (firstLine.length <= MAX_TITLE_LENGTH) return firstLine;
  return `${truncateText(firstLine, MAX_TITLE_LENGTH).replace(/\s+\S*$/, '')}…`;
}
