import type { ListedApp } from './appList';

const LATIN_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Scripts with few enough letters for an index. */
const ALPHABET_LETTER = /[\p{Lu}\p{Script=Arabic}\p{Script=Hebrew}]/u;
const FALLBACK_LETTER = '#';

export interface DrawerRow {
  app: ListedApp;
  /** Set on the first row of each section. Search results have no sections. */
  sectionLetter?: string;
}

/** The collation decides whether an accented initial is a letter of its own, as Å is in Swedish. */
function createLetterResolver(languageTag: string): (name: string) => string {
  const collator = new Intl.Collator(languageTag, { sensitivity: 'base' });
  const lettersByInitial = new Map<string, string>();

  function findLetter(initial: string): string {
    const capital = initial.toLocaleUpperCase(languageTag);
    if (!ALPHABET_LETTER.test(capital)) {
      return FALLBACK_LETTER;
    }
    // Skips the comparisons below, each of which calls into Java on Hermes.
    if (LATIN_LETTERS.includes(capital)) {
      return capital;
    }
    return LATIN_LETTERS.find((letter) => collator.compare(letter, capital) === 0) ?? capital;
  }

  return (name) => {
    const initial = name.charAt(0);
    const letter = lettersByInitial.get(initial) ?? findLetter(initial);
    lettersByInitial.set(initial, letter);
    return letter;
  };
}

/** Groups `sortedApps` by initial. Names that start with a digit, a symbol or an ideograph go last. */
export function buildSectionRows(sortedApps: ListedApp[], languageTag: string): DrawerRow[] {
  const resolveLetter = createLetterResolver(languageTag);
  const rowsByLetter = new Map<string, DrawerRow[]>();
  for (const app of sortedApps) {
    const letter = resolveLetter(app.displayName);
    const rows = rowsByLetter.get(letter);
    if (rows) {
      rows.push({ app });
    } else {
      rowsByLetter.set(letter, [{ app, sectionLetter: letter }]);
    }
  }
  const fallbackRows = rowsByLetter.get(FALLBACK_LETTER) ?? [];
  rowsByLetter.delete(FALLBACK_LETTER);
  return [...rowsByLetter.values(), fallbackRows].flat();
}
