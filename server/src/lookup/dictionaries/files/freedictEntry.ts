import type { Credit } from '@flashcard/core/model/lookup';
import { toSearchKey } from '@flashcard/core/model/text';
import {
  emptyEntry,
  emptyUsageFacts,
  listDistinct,
  listDistinctBy,
  MAX_EXAMPLE_COUNT,
  MAX_MEANING_COUNT,
  MAX_RELATED_WORD_COUNT,
  prefixLabels,
  type DictionaryEntry,
  type EntryRequest,
} from '../dictionary';
import { loadEnglishLexicon } from '../english/lexicon';
import { containsProfanity } from '../english/profanity';
import type { DictdDatabase } from './dictd';
import { getFirstEquivalent, parseFreeDictArticle, type FreeDictArticle } from './freedictArticle';
import {
  findReferencedLemma,
  formatNounGrammar,
  normalizePhonetic,
  removeLeadingDeterminer,
} from './freedictGrammar';
import { rankArticles } from './freedictRanking';

const MAX_EXAMPLE_LENGTH = 100;

interface FreeDictSource {
  database: DictdDatabase;
  meaningLang: string;
  credit: Credit;
}

/** An article lists the examples of all its synonyms. */
function selectExamples(articles: FreeDictArticle[], headword: string): DictionaryEntry['examples'] {
  const stem = toSearchKey(headword).replace(/(?<=...)e?n$/, '');
  const examples = articles
    .flatMap((article) => article.examples)
    .filter(({ src, tgt }) => Math.max(src.length, tgt.length) <= MAX_EXAMPLE_LENGTH && !src.includes('/'))
    .filter(({ src, tgt }) => toSearchKey(src).includes(stem) && !containsProfanity(`${src} ${tgt}`));
  return listDistinctBy(examples, ({ src }) => src).slice(0, MAX_EXAMPLE_COUNT);
}

export async function findFreeDictEntry(
  { database, meaningLang, credit }: FreeDictSource,
  request: EntryRequest,
): Promise<DictionaryEntry | null> {
  const findArticles = (headword: string) =>
    database
      .findArticles(headword)
      .map(parseFreeDictArticle)
      .filter(({ glosses }) => glosses.length > 0);
  const glossLexicon = meaningLang === 'en' ? await loadEnglishLexicon() : undefined;
  const findRankedArticles = (query: string) =>
    rankArticles(findArticles(query), { ...request, query }, glossLexicon);
  const exactArticles = findRankedArticles(request.query);
  const articles =
    exactArticles.length > 0 ? exactArticles : findRankedArticles(removeLeadingDeterminer(request.query));
  const [firstArticle] = articles;
  if (!firstArticle) return null;

  const { registers, subjects, regions, isReflexive } = firstArticle;
  const senses = listDistinctBy(
    articles.flatMap((article) => article.glosses.map((gloss) => ({ article, pos: article.pos, gloss }))),
    ({ gloss }) => getFirstEquivalent(gloss),
  );
  const shownSenses = senses.slice(0, MAX_MEANING_COUNT);
  const shownArticles = [...new Set(shownSenses.map(({ article }) => article))];
  const headword = isReflexive ? `sich ${firstArticle.headword}` : firstArticle.headword;
  const references = articles
    .filter(({ tags }) => tags.join() === firstArticle.tags.join())
    .flatMap((article) => article.references);
  return {
    ...emptyEntry,
    headword,
    phonetic: normalizePhonetic(
      articles.find(({ phonetic }) => phonetic)?.phonetic ?? '',
      request.sourceLang,
    ),
    pos: listDistinct(shownSenses.map(({ pos }) => pos)),
    meanings: shownSenses.map(({ article, gloss }) =>
      prefixLabels(
        [
          article.isReflexive && !isReflexive ? `sich ${headword}` : '',
          ...article.registers,
          ...article.subjects,
        ],
        gloss,
      ),
    ),
    grammar: formatNounGrammar({ ...firstArticle, references }, request.sourceLang, findArticles),
    synonyms: listDistinct(firstArticle.synonyms)
      .filter((synonym) => synonym !== firstArticle.headword)
      .slice(0, MAX_RELATED_WORD_COUNT),
    examples: selectExamples(shownArticles, firstArticle.headword),
    senses,
    usageFacts: { ...emptyUsageFacts, registers, subjects, regions },
    otherLemmas: listDistinct([findReferencedLemma(firstArticle)]).filter((lemma) => lemma !== headword),
    credits: [credit],
  };
}
