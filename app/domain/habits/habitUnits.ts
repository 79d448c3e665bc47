import type { FormatNumber } from './volume';

const REGULAR_UNITS = [
  'apple',
  'article',
  'block',
  'book',
  'bottle',
  'break',
  'breath',
  'call',
  'card',
  'chapter',
  'chore',
  'cup',
  'dose',
  'drink',
  'exercise',
  'fruit',
  'hour',
  'item',
  'kilometer',
  'kilometre',
  'lap',
  'lesson',
  'liter',
  'litre',
  'meal',
  'mile',
  'min',
  'minute',
  'mug',
  'note',
  'page',
  'piece',
  'pill',
  'portion',
  'prayer',
  'problem',
  'pull-up',
  'push-up',
  'pushup',
  'rep',
  'ride',
  'round',
  'run',
  'serving',
  'session',
  'set',
  'sit-up',
  'song',
  'squat',
  'step',
  'tablet',
  'task',
  'thing',
  'time',
  'walk',
  'word',
  'workout',
];

/** Units are free text in any language, so only listed words are inflected. */
const SINGULARS_BY_PLURAL = new Map<string, string>([
  ...REGULAR_UNITS.map((unit): [string, string] => [`${unit}s`, unit]),
  ['classes', 'class'],
  ['crunches', 'crunch'],
  ['entries', 'entry'],
  ['glasses', 'glass'],
  ['sketches', 'sketch'],
  ['stretches', 'stretch'],
]);

const VOWEL_SOUND_PATTERN = /^([aeio]|hour)/;

/** Returns the form of the plural `unit` that agrees with `count`. An unknown unit is unchanged. */
export function getUnitLabel(count: number, unit: string): string {
  const singular = SINGULARS_BY_PLURAL.get(unit.charAt(0).toLowerCase() + unit.slice(1));
  return count === 1 && singular !== undefined ? unit.charAt(0) + singular.slice(1) : unit;
}

/** Returns text such as "1 page" or "3 glasses". */
export function formatUnitCount(count: number, unit: string, formatNumber: FormatNumber): string {
  return `${formatNumber(count)} ${getUnitLabel(count, unit)}`;
}

/** Returns text such as "a page" or "an entry", or "one" for a unit that takes no article. */
export function formatSingleUnit(unit: string): string {
  const singular = SINGULARS_BY_PLURAL.get(unit.toLowerCase());
  if (singular === undefined || singular === 'time') {
    return 'one';
  }
  return `${VOWEL_SOUND_PATTERN.test(singular) ? 'an' : 'a'} ${singular}`;
}
