import { setTimeZone } from '../../../test/support/testDevice';
import { getDailyFireAtMs } from './reminderOccurrence';

describe('getDailyFireAtMs', () => {
  it('keeps a time that DST skips by moving to the next date', () => {
    setTimeZone('Europe/Berlin');

    const fireAtMs = getDailyFireAtMs('02:30', '2027-03-28');

    expect(fireAtMs).toBe(Date.parse('2027-03-29T02:30+02:00'));
  });
});
