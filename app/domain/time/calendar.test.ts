import { setTimeZone } from '../../../test/support/testDevice';
import {
  addDays,
  addMonths,
  countDaysInMonth,
  getLocalDate,
  getWeekStart,
  toDateKey,
  toDayIndex,
} from './calendar';

describe('calendar', () => {
  it.each([
    ['Asia/Singapore', '2027-01-09'],
    ['America/Los_Angeles', '2027-01-08'],
  ])('gives the local date of one instant in %s as %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);

    expect(getLocalDate(Date.parse('2027-01-08T20:00:00Z'))).toBe(expectedDate);
  });

  it.each([
    ['2027-03-29', -1, '2027-03-28'],
    ['2027-10-31', 1, '2027-11-01'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('moves %s by %i days to %s in a zone with DST', (date, dayCount, expectedDate) => {
    setTimeZone('Europe/Berlin');

    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  it.each([
    [1, '2027-01-04'],
    [0, '2027-01-10'],
    [6, '2027-01-09'],
  ])('starts the week of Sunday 2027-01-10 with weekday %i on %s', (firstWeekday, expectedDate) => {
    expect(toDateKey(getWeekStart(toDayIndex('2027-01-10'), firstWeekday))).toBe(expectedDate);
  });

  it.each([
    ['2027-01', -1, '2026-12'],
    ['2027-12', 1, '2028-01'],
  ])('moves %s by %i months to %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });

  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2027-12', 31],
  ])('counts the days of %s as %i', (month, expectedDayCount) => {
    expect(countDaysInMonth(month)).toBe(expectedDayCount);
  });
});
