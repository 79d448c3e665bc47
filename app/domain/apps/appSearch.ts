import { matchSorter, rankings } from 'match-sorter';

const SEPARATORS = /[\p{P}\s]+/gu;
const CAMEL_CASE_BOUNDARY = /(\p{Ll})(\p{Lu})/gu;

/** The spellings of an item's names, computed once so that a keystroke only compares them. */
interface SearchTerms {
  /** Each name without separators and as words: `youtube`, `you tube`. */
  spellings: string[];
  initials: string[];
}

export interface Searchable {
  searchTerms: SearchTerms;
}

function splitWords(name: string): string[] {
  const words = name.replace(CAMEL_CASE_BOUNDARY, '$1 $2').toLowerCase().split(SEPARATORS);
  return words.filter((word) => word !== '');
}

export function createSearchTerms(names: string[]): SearchTerms {
  const wordLists = [...new Set(names)].map(splitWords);
  return {
    spellings: [...new Set(wordLists.flatMap((words) => [words.join(''), words.join(' ')]))],
    initials: wordLists
      .filter((words) => words.length > 1)
      .map((words) => words.map(([initial]) => initial).join('')),
  };
}

/** True if `query` has only spaces and punctuation, which the search ignores. */
export function isBlankQuery(query: string): boolean {
  return query.replace(SEPARATORS, '') === '';
}

/**
 * Returns the matches for `query`, ignoring case, accents and punctuation: prefixes first, then word
 * starts, initials and other substrings. Ties keep the order of `apps`. A blank query matches all.
 */
export function searchApps<App extends Searchable>(apps: App[], query: string): App[] {
  if (isBlankQuery(query)) {
    return apps;
  }
  return matchSorter(apps, query.replace(SEPARATORS, '').toLowerCase(), {
    keys: [
      (app) => app.searchTerms.spellings,
      { key: (app) => app.searchTerms.initials, maxRanking: rankings.WORD_STARTS_WITH },
    ],
    threshold: rankings.CONTAINS,
    baseSort: (first, second) => first.index - second.index,
  });
}
