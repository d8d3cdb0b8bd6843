import { findLanguage } from '../../model/languages';
import { languages } from '../../model/languageTable';
import { toSearchKey } from '../../model/text';

/** What the most studied languages are called in each other. Hermes has no `Intl.DisplayNames`. */
const foreignNames = {
  ar: 'arabisch arabe arabo арабский アラビア語 阿拉伯语 아랍어',
  de: 'ger deu allemand alemán alemão tedesco немецкий ドイツ語 德语 德語 독일어 الألمانية almanca niemiecki duits',
  en: 'eng englisch anglais inglés inglese английский 英語 英単語 英语 英文 영어 الإنجليزية ingilizce angielski engels tiếnganh',
  es: 'spa esp spanisch espagnol espanhol spagnolo испанский スペイン語 西班牙语 스페인어 الإسبانية hiszpański spaans',
  fr: 'fra fre französisch francés francese французский フランス語 法语 法語 프랑스어 الفرنسية francuski frans',
  it: 'ita italienisch italien итальянский イタリア語 意大利语 이탈리아어',
  ja: 'jp jpn jap japanisch japonais japonés giapponese японский 日语 日語 日文 일본어',
  ko: 'kr kor koreanisch coréen coreano корейский 韓国語 韩语 韓語 韓文',
  la: 'latein latino latim латинский',
  pt: 'portugiesisch portugais portoghese португальский ポルトガル語 葡萄牙语',
  ru: 'rus russisch russe ruso russo ロシア語 俄语 러시아어',
  'zh-Hans':
    'cn chinese mandarin chinesisch chinois chino chinês cinese китайский 中文 汉语 中文简体 中国語 중국어',
  'zh-Hant': '中文繁體 中文繁体',
};

export function toNameKey(name: string): string {
  return toSearchKey(name).replace(/[^\p{L}\p{M}]/gu, '');
}

const tagsByName = new Map([
  ...Object.entries(foreignNames).flatMap(([tag, names]) =>
    names.split(' ').map((name) => [toNameKey(name), tag] as const),
  ),
  ...languages.flatMap(({ tag, name, englishName }) =>
    [name, englishName].map((text) => [toNameKey(text), tag] as const),
  ),
]);

export function isLanguageName(text: string): boolean {
  return tagsByName.has(toNameKey(text));
}

/** Resolves a language's name or BCP 47 tag to a tag. */
export function parseLanguageCell(cell: string): string | undefined {
  const text = cell.trim();
  const isTag = /^[a-z]{2,3}([-_][a-z]{2,4})?$/i.test(text);
  return (isTag ? findLanguage(text)?.tag : undefined) ?? tagsByName.get(toNameKey(text));
}

/** Whether `name` is the language's name for itself. Everyone writes "English", so that never counts. */
export function isOwnName(name: string, tag: string): boolean {
  const language = findLanguage(tag);
  return (
    language !== undefined &&
    language.name !== language.englishName &&
    toNameKey(language.name) === toNameKey(name)
  );
}
