import { matchSorter, rankings } from 'match-sorter';

const SEPARATORS = /[\p{P}\s]+/gu;
const CAMEL_CASE_BOUNDARY = /(\p{Ll})(\p{Lu})/gu;

export interface Searchable {
  searchText: string;
}

function splitWords(name: string): string[] {
  const words = name.replace(CAMEL_CASE_BOUNDARY, '$1 $2').toLowerCase().split(SEPARATORS);
  return words.filter((word) => word !== '');
}

function listSpellings(name: string): string[] {
  const words = splitWords(name);
  const initials = words.map(([initial]) => initial).join('');
  return [words.join(''), ...words.slice(1), initials];
}

/**
 * Returns each name without separators, then its later words and its initials: `youtube tube yt`.
 * They form one string because match-sorter's time grows with the number of strings.
 */
export function createSearchText(names: string[]): string {
  return [...new Set(names)].flatMap(listSpellings).join(' ');
}

/** True if `query` has only spaces and punctuation, which the search ignores. */
export function isBlankQuery(query: string): boolean {
  return query.replace(SEPARATORS, '') === '';
}

/**
 * Returns the matches for `query`, ignoring case, accents and punctuation: prefixes first, then word
 * starts and initials, then substrings. Ties keep the order of `apps`. A blank query matches all.
 */
export function searchApps<App extends Searchable>(apps: App[], query: string): App[] {
  if (isBlankQuery(query)) {
    return apps;
  }
  return matchSorter(apps, query.replace(SEPARATORS, '').toLowerCase(), {
    keys: [(app) => app.searchText],
    threshold: rankings.CONTAINS,
    baseSort: (first, second) => first.index - second.index,
  });
}
