import { BRITISH_LOCALE } from '../../../test/fakes/fakeLocalization';
import { createFormatters } from '../common/formatters';
import { describeDueDate } from './taskText';

describe('describeDueDate on Thursday 2027-01-21', () => {
  it.each([
    ['2026-12-31', 'Overdue · 31 Dec 2026'],
    ['2027-01-19', 'Overdue · 19 Jan'],
    ['2027-01-20', 'Overdue · Yesterday'],
    ['2027-01-21', 'Today'],
    ['2027-01-22', 'Tomorrow'],
    ['2027-01-27', 'Wednesday'],
    ['2027-01-28', '28 Jan'],
  ])('describes %s as "%s"', (dueDate, expected) => {
    expect(describeDueDate(dueDate, '2027-01-21', createFormatters(BRITISH_LOCALE))).toBe(expected);
  });
});
