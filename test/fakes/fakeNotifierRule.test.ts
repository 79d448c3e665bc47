import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { setTimeZone } from '../support/testDevice';
import { getDeliveryDate } from './fakeNotifierRule';

const CASES_PATH = path.join(
  __dirname,
  '../../modules/reminders/android/src/test/resources/delivery-cases.csv',
);
const { data: cases } = Papa.parse(fs.readFileSync(CASES_PATH, 'utf8'), {
  header: true,
  skipEmptyLines: true,
});

function readPolicy({ activeWeekdays, suppressedDate }) {
  return activeWeekdays
    ? { activeWeekdays: [...activeWeekdays].map(Number), suppressedDate: suppressedDate || null }
    : undefined;
}

describe('getDeliveryDate', () => {
  it.each(cases)('$name', (row) => {
    setTimeZone(row.zone);
    const reminder = {
      time: row.time,
      policy: readPolicy(row),
      lastDeliveredDate: row.lastDeliveredDate || undefined,
      scheduledAtMs: Date.parse(row.scheduledAt),
    };

    const deliveryDate = getDeliveryDate(reminder, row.event, Date.parse(row.now));

    expect(deliveryDate).toBe(row.expectedDate || null);
  });
});
