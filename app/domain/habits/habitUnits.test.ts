import { HABIT_TEMPLATES } from './habitTemplates';
import { formatSingleUnit, formatUnitCount, getUnitLabel } from './habitUnits';

describe('formatUnitCount', () => {
  it.each([
    [1, 'pages', '1 page'],
    [0, 'pages', '0 pages'],
    [1, 'glasses', '1 glass'],
    [3, 'glasses', '3 glasses'],
    [1, 'Entries', '1 Entry'],
    [1, 'km', '1 km'],
    [1, 'fois', '1 fois'],
  ])('formats %i of %s as %s', (count, unit, expectedText) => {
    expect(formatUnitCount(count, unit, String)).toBe(expectedText);
  });
});

describe('getUnitLabel', () => {
  it.each(HABIT_TEMPLATES)('has a singular for the template unit $unit', ({ unit }) => {
    expect(getUnitLabel(1, unit)).not.toBe(unit);
  });
});

describe('formatSingleUnit', () => {
  it.each([
    ['pages', 'a page'],
    ['Glasses', 'a glass'],
    ['entries', 'an entry'],
    ['hours', 'an hour'],
    ['times', 'one'],
    ['sun salutations', 'one'],
  ])('formats %s as "%s"', (unit, expectedText) => {
    expect(formatSingleUnit(unit)).toBe(expectedText);
  });
});
