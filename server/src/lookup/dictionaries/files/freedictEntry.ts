import type { Credit } from '@flashcard/core/model/lookup';
import { toSearchKey } from '@flashcard/core/model/text';
import { rankByContext } from '../contextRanking';
import {
  emptyEntry,
  emptyUsageFacts,
  listDistinct,
  listDistinctBy,
  MAX_EXAMPLE_COUNT,
  MAX_MEANING_COUNT,
  MAX_RELATED_WORD_COUNT,
  omitOffensiveSenses,
  prefixLabels,
  sortByScore,
  type DictionaryEntry,
  type EntryRequest,
} from '../dictionary';
import { loadEnglishLexicon } from '../english/lexicon';
import { containsProfanity } from '../english/profanity';
import type { Lexicon } from '../types';
import type { DictdDatabase } from './dictd';
import { parseFreeDictArticle, type FreeDictArticle } from './freedictArticle';
import { findReferencedLemma, formatNounGrammar } from './freedictGrammar';

const MAX_EXAMPLE_LENGTH = 100;
const UNKNOWN_WORD_RANK = 30_000;

interface FreeDictSource {
  database: DictdDatabase;
  meaningLang: string;
  credit: Credit;
}

/** Articles come in no useful order. An everyday sense has more examples, fewer labels and a commoner gloss. */
function scoreArticle(
  article: FreeDictArticle,
  request: EntryRequest,
  glossLexicon: Lexicon | undefined,
): number {
  const { examples, references, registers, subjects, regions, glosses } = article;
  const firstEquivalent = (glosses[0] ?? '').replace(/,.*| s(?:b|th)\..*/, '');
  const glossRank = glossLexicon?.getFrequencyRank(firstEquivalent) ?? UNKNOWN_WORD_RANK;
  return (
    Math.log(examples.length + 1) +
    0.5 * Math.log(references.length + 1) -
    0.5 * Math.log(glossRank + 200) -
    (registers.length + regions.length + subjects.length / 2) +
    (article.pos === request.englishSense?.pos ? 2 : 0) +
    (article.isReflexive === request.query.startsWith('sich ') ? 2 : 0)
  );
}

/** The articles of the one headword that `query` names best, which tells "schön" from "schon" and "essen" from "Essen". */
function selectHeadwordArticles(articles: FreeDictArticle[], query: string): FreeDictArticle[] {
  const headwords = articles.map(({ headword }) => headword);
  const headword =
    headwords.find((candidate) => candidate === query) ??
    headwords.find((candidate) => candidate.toLowerCase() === query.toLowerCase()) ??
    headwords[0];
  return articles.filter((article) => article.headword === headword);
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
  const candidates = sortByScore(findArticles(request.query), (article) =>
    scoreArticle(article, request, glossLexicon),
  );
  const articles = rankByContext(
    omitOffensiveSenses(selectHeadwordArticles(candidates, request.query.normalize())),
    request,
    ({ glosses, subjects, synonyms }) => ({ definition: [...glosses, ...synonyms].join(' '), subjects }),
  );
  const [firstArticle] = articles;
  if (!firstArticle) return null;

  const { registers, subjects, regions, isReflexive } = firstArticle;
  const senses = listDistinctBy(
    articles.flatMap((article) => article.glosses.map((gloss) => ({ article, pos: article.pos, gloss }))),
    ({ gloss }) => gloss.replace(/ s(?:b|th)\.\S*/g, ''),
  );
  const shownSenses = senses.slice(0, MAX_MEANING_COUNT);
  const shownArticles = [...new Set(shownSenses.map(({ article }) => article))];
  const headword = isReflexive ? `sich ${firstArticle.headword}` : firstArticle.headword;
  const synonyms = shownArticles
    .filter((article) => article.registers.length === 0)
    .flatMap((article) => article.synonyms);
  return {
    ...emptyEntry,
    headword,
    phonetic: articles.find(({ phonetic }) => phonetic)?.phonetic ?? '',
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
    grammar: formatNounGrammar(firstArticle, request.sourceLang, findArticles),
    synonyms: listDistinct(synonyms)
      .filter((synonym) => synonym !== firstArticle.headword)
      .slice(0, MAX_RELATED_WORD_COUNT),
    examples: selectExamples(shownArticles, firstArticle.headword),
    senses,
    usageFacts: { ...emptyUsageFacts, registers, subjects, regions },
    otherLemmas: listDistinct([findReferencedLemma(firstArticle)]).filter((lemma) => lemma !== headword),
    credits: [credit],
  };
}
