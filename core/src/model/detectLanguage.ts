import { AUTO_LANGUAGE, containsScriptOf, findLanguage } from './languages';
import { languages } from './languageTable';

const MIN_CONFIDENCE = 0.6;

const stopwordTable = {
  ar: 'في من على إلى عن هذا هذه التي الذي مع كان لا ما أن',
  de: 'der die das und ist nicht ein eine einen ich du sie wir mit auf für von zu den dem sich auch es im in',
  en: 'the a an of and to in is it that for on with as at by you i he she we they be are was not this have your my',
  es: 'el la los las de del que y en un una es por con para no se su al lo como pero yo muy a mi está',
  fa: 'و در به از که این را با است برای آن یک من',
  fr: 'le la les de des du et est un une je tu il elle nous vous pas que qui dans pour sur avec au en ce ne à on se',
  hi: 'है के में की और से को का यह पर नहीं हैं मैं',
  id: 'yang dan di ini itu dengan untuk tidak dari saya ke akan ada adalah',
  it: 'il lo la gli le di che e è un una per non con del della sono io in a al si da mi come',
  nl: 'de het een en van ik je niet dat is op te zijn met voor in die er aan',
  pl: 'i w nie na się z do to że jest jak co ale po o',
  pt: 'o a os as de do da que e em um uma não para com é eu você no na por se como está',
  ru: 'и в не на я что с он как это по но она они мы из у',
  sv: 'och att det är en ett som på jag inte med för av till den i',
  tr: 've bir bu için ile de da ne çok ben değil gibi ama mi',
  uk: 'і в не на я що з він як це та але вона вони ми у',
  vi: 'và là của không có tôi một những được cho này với bạn',
};
const stopwordSets = Object.entries(stopwordTable).map(([tag, words]) => ({
  tag,
  words: new Set(words.split(' ')),
}));

export interface Detection {
  tag: string;
  /** From 0 to 1. */
  confidence: number;
}

/** Succeeds for a script that a single language uses. Han characters alone therefore decide nothing. */
function detectByScript(text: string): Detection | null {
  const letters = text.match(/\p{L}/gu) ?? [];
  for (const letter of new Set(letters)) {
    const [language, ...others] = languages.filter((candidate) => containsScriptOf(candidate, letter));
    if (!language || others.length > 0) continue;
    const matchCount = letters.filter((other) => containsScriptOf(language, other)).length;
    return { tag: language.tag, confidence: matchCount / letters.length };
  }
  return null;
}

/** A lead of one stopword is weak evidence ("die hard"), so it scores below `MIN_CONFIDENCE`. */
function detectByStopwords(text: string): Detection | null {
  const tokens = text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  const [best, runnerUp] = stopwordSets
    .map(({ tag, words }) => ({ tag, matchCount: tokens.filter((token) => words.has(token)).length }))
    .sort((a, b) => b.matchCount - a.matchCount);
  if (!best || !runnerUp || best.matchCount === runnerUp.matchCount) return null;
  const margin = best.matchCount - runnerUp.matchCount;
  return { tag: best.tag, confidence: margin / (margin + 1) };
}

export function detectLanguage(text: string): Detection | null {
  return detectByScript(text) ?? detectByStopwords(text);
}

/**
 * The selected language, else a confident detection, else the first of `fallbackTags` whose script
 * occurs in `text`, else `auto`, which leaves the decision to the server.
 */
export function resolveSourceLanguage(text: string, selectedTag: string, fallbackTags: string[]): string {
  if (selectedTag !== AUTO_LANGUAGE) return selectedTag;
  const detection = detectLanguage(text);
  if (detection && detection.confidence >= MIN_CONFIDENCE) return detection.tag;
  const fallback = fallbackTags
    .map(findLanguage)
    .find((language) => language && containsScriptOf(language, text));
  return fallback?.tag ?? AUTO_LANGUAGE;
}
