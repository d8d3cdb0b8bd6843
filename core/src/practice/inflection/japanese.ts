import { escapeRegExp } from '../../model/text';
import { findPatternOccurrences, type Occurrence } from './occurrence';

const KANJI = '[\\u3400-\\u9fff々]';
const HIRAGANA = '[ぁ-ゖ]';
const KATAKANA = '[ァ-ヺー]';
const PARTICLE = '(?:[はがをにでともへのやかねよだな]|まで)';

const ADJECTIVE_ENDING = '(?:かったら?|ければ|くなかった|くない|くて|く|い)';
const POLITE_ENDING = '(?:ませんでした|ましょう|ました|ません|まして|ます)';
const AFTER_CONTINUATIVE = `(?:${POLITE_ENDING}|た${ADJECTIVE_ENDING}|ながら|なさい|そう)`;
const NEGATIVE_ENDING = `(?:な${ADJECTIVE_ENDING}|ず)`;
const SHARED_ICHIDAN_ENDING = `(?:${AFTER_CONTINUATIVE}|${NEGATIVE_ENDING}|た[らり]?|て|よう)`;
const ICHIDAN_ENDING = `(?:させ)?(?:られ)?(?:${SHARED_ICHIDAN_ENDING}|れば|る|ろ)`;
const SURU_FORMS = `(?:し${SHARED_ICHIDAN_ENDING}|(?:され|させ|でき)${ICHIDAN_ENDING}|すれば|しろ)`;

/** The a, i, e and o rows and the te and ta forms of each godan ending. */
const godanRows: Record<string, [string, string, string, string, string]> = {
  う: ['わ', 'い', 'え', 'お', 'っ[てた]'],
  く: ['か', 'き', 'け', 'こ', '[いっ][てた]'],
  ぐ: ['が', 'ぎ', 'げ', 'ご', 'い[でだ]'],
  す: ['さ', 'し', 'せ', 'そ', 'し[てた]'],
  つ: ['た', 'ち', 'て', 'と', 'っ[てた]'],
  ぬ: ['な', 'に', 'ね', 'の', 'ん[でだ]'],
  ぶ: ['ば', 'び', 'べ', 'ぼ', 'ん[でだ]'],
  む: ['ま', 'み', 'め', 'も', 'ん[でだ]'],
  る: ['ら', '[りい]', 'れ', 'ろ', 'っ[てた]'],
};

function getConjugationPatterns(headword: string): string[] {
  if (headword.endsWith('する')) return [escapeRegExp(headword.slice(0, -2)) + SURU_FORMS];
  if (headword === 'くる') return [`[きこ]${SHARED_ICHIDAN_ENDING}`];
  if (headword === 'いい') return [`よ${ADJECTIVE_ENDING}`];
  const stem = escapeRegExp(headword.slice(0, -1));
  const ending = headword.slice(-1);
  if (stem === '') return [];
  if (ending === 'い') return [`${stem}(?:${ADJECTIVE_ENDING}|そう|すぎ${ICHIDAN_ENDING})`];
  const rows = godanRows[ending];
  if (!rows) return [];
  const [aRow, iRow, eRow, oRow, teForm] = rows;
  // The spelling does not tell an ichidan verb from a godan verb in -ru, so both are tried.
  return [
    `${aRow}(?:${NEGATIVE_ENDING}|[れせ]${ICHIDAN_ENDING})`,
    `${iRow}(?:${AFTER_CONTINUATIVE}|(?=に|、|やす))`,
    `${eRow}(?:ば|${ICHIDAN_ENDING})`,
    `${oRow}う`,
    teForm,
    ...(ending === 'る' ? [ICHIDAN_ENDING] : []),
  ].map((pattern) => stem + pattern);
}

/** Japanese has no spaces, so a change of script or a particle is the evidence of a word boundary. */
function getUninflectedPattern(headword: string): string {
  const isWrittenAs = (pattern: string) => new RegExp(`^${pattern}$`).test(headword);
  const word = escapeRegExp(headword);
  if (isWrittenAs(KANJI)) return `(?<!${KANJI})${word}(?!${KANJI})`;
  if (isWrittenAs(`${KATAKANA}+`)) return `(?<!${KATAKANA})${word}(?!${KATAKANA})`;
  return isWrittenAs(`${HIRAGANA}{1,2}`) ? `${word}(?=${PARTICLE}|(?!${HIRAGANA}))` : word;
}

export function findJapaneseOccurrences(text: string, headword: string): Occurrence[] {
  const forms = [...getConjugationPatterns(headword), getUninflectedPattern(headword)].join('|');
  const isShortKana = new RegExp(`^${HIRAGANA}{2}$`).test(headword);
  const boundary = isShortKana ? `(?:(?<!${HIRAGANA})|(?<=${PARTICLE}))` : '';
  return findPatternOccurrences(text, `${boundary}(?:${forms})`);
}

/** The reading of a conjugated `form`: 食べる read as たべる gives たべました for 食べました. */
export function conjugateReading(headword: string, reading: string, form: string): string[] {
  const okurigana = new RegExp(`${HIRAGANA}*$`).exec(headword)?.[0] ?? '';
  const stem = headword.slice(0, headword.length - okurigana.length);
  if (!form.startsWith(stem) || !reading.endsWith(okurigana)) return [];
  const stemReading = reading.slice(0, reading.length - okurigana.length);
  const ending = form.slice(stem.length);
  if (!stem.endsWith('来') || !reading.endsWith('くる')) return [stemReading + ending];
  // 来る is the one verb whose kanji changes its reading.
  const kuruReading = /^[るれ]/.test(ending)
    ? 'く'
    : /^(な[いかくけ]|よう|られ|させ|ず)/.test(ending)
      ? 'こ'
      : 'き';
  return [stemReading.slice(0, -1) + kuruReading + ending];
}
