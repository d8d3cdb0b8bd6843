import type { ColumnRole } from '../source';
import { parseLanguageCell, toNameKey } from './languageNames';

/**
 * Column names in English, German, French, Spanish, Portuguese, Italian, Russian, Japanese, Chinese,
 * Korean, Arabic and a few more. In a name of several words, the role listed first decides.
 */
const namesByRole: [ColumnRole, string][] = [
  [
    'ignored',
    `id guid uuid index idx rank nr num number order freq frequency count date time timestamp created updated
     page score audio sound mp3 tts image img picture photo video media url link addreverse stroke strokes
     nummer datum bild numéro fecha imagen номер дата 番号 音声 画像 日付 序号 序號 编号 編號 次数 日期 页数 词频 번호 رقم stt`,
  ],
  ['exampleTranslation', `例文訳 例文の訳 例文和訳 例文の意味 例句翻译 例句翻譯 例句释义 예문해석 예문뜻`],
  [
    'example',
    `example examples sentence sentences context usage beispiel beispiele beispielsatz satz exemple exemples
     ejemplo ejemplos oración exemplo esempio пример примеры примера предложение 例文 用例 例句 예문 مثال örnek
     przykład voorbeeld vídụ`,
  ],
  [
    'pos',
    `pos partofspeech speech type class wordtype wordclass wortart nature tipo частьречи 品詞 词性 詞性 품사 loạitừ từloại`,
  ],
  [
    'phonetic',
    `reading readings pronunciation pronounciation pron phonetic phonetics ipa transcription pinyin furigana kana
     hiragana yomi jyutping zhuyin romaji romanization transliteration aussprache lautschrift lesung prononciation
     phonétique pronunciación pronúncia fonética транскрипция произношение чтение 読み よみ ふりがな かな ひらがな
     発音 音标 音標 拼音 注音 读音 发音 假名 발음 النطق okunuş wymowa phiênâm`,
  ],
  ['synonyms', 'synonym synonyms synonyme synonymes sinónimos синонимы 類義語 同义词 近义词 유의어'],
  ['antonyms', 'antonym antonyms opposite antonyme antonymes antónimos антонимы 対義語 反义词 반의어'],
  ['grammar', 'grammar gender article plural artikel genus genre género 量词'],
  ['nuance', 'nuance ニュアンス'],
  [
    'notes',
    `note notes comment comments remark remarks memo extra hint mnemonic etymology notiz notizen anmerkung kommentar
     remarque commentaire nota notas заметки примечание комментарий メモ 備考 备注 備註 笔记 메모 비고 ملاحظات ghichú`,
  ],
  ['tags', 'tag tags label labels schlagwörter étiquettes etiquetas теги метки タグ 标签 標籤 태그 وسوم'],
  [
    'category',
    `category topic theme lesson chapter unit level cefr kategorie thema lektion kapitel catégorie leçon niveau
     categoría tema lección nivel категория тема урок уровень カテゴリ 分類 分类 单元 분류`,
  ],
  [
    'meaning',
    `mean meaning meanings definition definitions def translation translations translate trans gloss back backextra
     answer explanation description sense bedeutung übersetzung rückseite antwort traduction sens signification
     verso réponse significado traducción definición reverso respuesta tradução definição significato traduzione
     definizione retro перевод значение определение ответ 意味 訳 裏面 答え 释义 釋義 意思 翻译 翻譯 解释 解釋 含义 词义 背面
     뜻 의미 번역 뒷면 معنى المعنى ترجمة الترجمة anlam anlamı çeviri znaczenie tłumaczenie betekenis vertaling nghĩa arti अर्थ`,
  ],
  [
    'term',
    `term terms word words headword vocabulary vocab expression lemma phrase idiom front question text kanji hanzi hangul
     simplified character characters wort vokabel begriff vorderseite frage mot terme recto palabra término anverso
     palavra termo frente parola fronte слово термин вопрос 単語 語彙 用語 見出し語 漢字 表面 单词 單字 單詞 词语 词汇 生词 汉字 简体
     正面 단어 어휘 앞면 كلمة الكلمة kelime słowo woord từ từvựng kata शब्द`,
  ],
];

const vocabularies = namesByRole.map(([role, names]) => ({ role, keys: names.split(/\s+/).map(toNameKey) }));
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;
/** Several words, as in "Word (with article and plural)". One word qualifies the name instead. */
const PARENTHETICAL_REMARK = /(?<=.)\([^()\s]+(\s+[^()\s]+){2,}\)/;
const ROW_NUMBER_NAME = /^(#|№|no\.?|n°|s\.?no\.?)$/i;

export interface ColumnName {
  role: ColumnRole | undefined;
  /** The language that the name mentions: `German`, `ru_sentence`. */
  language: string | undefined;
  /** Whether the whole name is known, rather than one of its words. */
  isExact: boolean;
}

export function parseColumnName(label: string): ColumnName {
  const name = label.replace(PARENTHETICAL_REMARK, '');
  const nameKey = toNameKey(name);
  if (ROW_NUMBER_NAME.test(name.trim())) return { role: 'ignored', language: undefined, isExact: true };
  const exactRole = vocabularies.find(({ keys }) => keys.includes(nameKey))?.role;
  if (exactRole) return { role: exactRole, language: undefined, isExact: true };

  const words = name
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .split(/[^\p{L}\p{M}]+/u)
    .map(toNameKey);
  const isMentioned = (key: string) =>
    UNSPACED_SCRIPT.test(key) ? nameKey.includes(key) : words.includes(key);
  const [role, ...otherRoles] = vocabularies
    .filter(({ keys }) => keys.some(isMentioned))
    .map((entry) => entry.role);
  const wholeLanguage = parseLanguageCell(name);
  const language = wholeLanguage ?? words.map(parseLanguageCell).find(Boolean);
  // "English word" says no more than "English": either side of the card may be called that.
  if (role === 'term' ? language : !role && wholeLanguage)
    return { role: undefined, language, isExact: true };
  if (role !== 'example') return { role, language, isExact: false };
  if (otherRoles.includes('phonetic')) return { role: 'ignored', language, isExact: false };
  return { role: otherRoles.includes('meaning') ? 'exampleTranslation' : role, language, isExact: false };
}
