import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../../test/fakes/fakeLocalization';
import { setTimeZone } from '../../../test/support/testDevice';
import { createFormatters } from './formatters';

describe('createFormatters', () => {
  it.each([
    ['00:05', /^12:05\sAM$/],
    ['12:30', /^12:30\sPM$/],
  ])('formats %s on a 12-hour clock', (time, expectedPattern) => {
    expect(createFormatters(AMERICAN_LOCALE).formatTime(time)).toMatch(expectedPattern);
  });

  it('formats a date without shifting it west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(createFormatters(AMERICAN_LOCALE).formatDate('2027-01-21', 'monthDay')).toBe(
      'January 21',
    );
  });

  it.each([
    ['2027-01-20', 'Yesterday'],
    ['2027-01-21', 'Today'],
    ['2027-01-22', 'Tomorrow'],
    ['2027-01-23', 'Saturday'],
  ])('names %s as %s on 2027-01-21', (date, expectedName) => {
    const { formatRelativeDate } = createFormatters(BRITISH_LOCALE);

    expect(formatRelativeDate(date, '2027-01-21', 'weekday')).toBe(expectedName);
  });

  it('lists weekdays from the first weekday of the locale', () => {
    expect(createFormatters(BRITISH_LOCALE).formatWeekdays([0, 1, 3])).toBe('Mon, Wed, Sun');
  });
});
