import { hasContext, rankByContext } from '../contextRanking';
import { omitOffensiveSenses, sortByScore, type EntryRequest } from '../dictionary';
import type { Lexicon } from '../types';
import { toDictdKey } from './dictd';
import { getFirstEquivalent, removePlaceholders, type FreeDictArticle } from './freedictArticle';

const UNKNOWN_WORD_RANK = 30_000;
/** Articles that score this far below the best one are specialists' senses. */
const MAX_SCORE_GAP = 3;

/** Articles come in no useful order. An everyday sense has more examples, fewer labels and a commoner gloss. */
function scoreArticle(
  article: FreeDictArticle,
  request: EntryRequest,
  glossLexicon: Lexicon | undefined,
): number {
  const { examples, references, registers, subjects, regions, glosses } = article;
  // Conjugated forms have no part of speech, and some are spelled like their infinitive: "bekommen".
  const isInflectedForm = article.tags.includes('pl') || !article.pos;
  const glossRank = glossLexicon?.getFrequencyRank(getFirstEquivalent(glosses[0] ?? '')) ?? UNKNOWN_WORD_RANK;
  return (
    Math.log(examples.length + 1) +
    0.5 * Math.log(references.length + 1) -
    0.5 * Math.log(glossRank + 200) -
    (registers.length + regions.length + subjects.length / 2) +
    (isInflectedForm ? -2 * MAX_SCORE_GAP : 0) +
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
    // The index also lists abbreviations, such as "IT" for Italy, which are other words.
    headwords.find((candidate) => toDictdKey(candidate) === toDictdKey(query));
  return articles.filter((article) => article.headword === headword);
}

/** The articles worth showing for `request.query`, best first. `glossLexicon` ranks English glosses. */
export function rankArticles(
  articles: FreeDictArticle[],
  request: EntryRequest,
  glossLexicon: Lexicon | undefined,
): FreeDictArticle[] {
  const getScore = (article: FreeDictArticle) => scoreArticle(article, request, glossLexicon);
  const ranked = omitOffensiveSenses(
    selectHeadwordArticles(sortByScore(articles, getScore), removePlaceholders(request.query.normalize())),
  );
  if (hasContext(request))
    return rankByContext(ranked, request, ({ glosses, subjects, synonyms }) => ({
      definition: [...glosses, ...synonyms].join(' '),
      subjects,
    }));
  const minScore = Math.max(...ranked.map(getScore)) - MAX_SCORE_GAP;
  return ranked.filter((article) => getScore(article) >= minScore);
}
