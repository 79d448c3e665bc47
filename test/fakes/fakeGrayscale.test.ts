import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { createTestDevice, setTimeZone } from '../support/testDevice';

const CASES_PATH = path.join(
  __dirname,
  '../../modules/grayscale/android/src/test/resources/schedule-cases.csv',
);
const cases = Papa.parse(fs.readFileSync(CASES_PATH, 'utf8').trim(), { header: true }).data;

async function applyCase({ zone, now, intervals, overrideIsOn, overrideExpiresAt }) {
  setTimeZone(zone);
  const { grayscale } = createTestDevice({ nowMs: Date.parse(now) });
  const expiresAtMs = overrideExpiresAt ? Date.parse(overrideExpiresAt) : null;
  await grayscale.setPolicy({
    intervals: [...intervals.matchAll(/(\d+)-(\d+)/g)].map(([, start, end]) => ({
      startMinute: Number(start),
      endMinute: Number(end),
    })),
    manualOverride: overrideIsOn ? { isOn: overrideIsOn === 'true', expiresAtMs } : null,
  });
  return grayscale;
}

describe.each(cases)('setPolicy: $name', (row) => {
  it('applies the expected state', async () => {
    const grayscale = await applyCase(row);

    expect(String(grayscale.display.isGray())).toBe(row.expectedIsOn);
  });

  it('sets the alarm for the expected boundary', async () => {
    const expectedTimeMs = row.expectedBoundary ? Date.parse(row.expectedBoundary) : undefined;

    const grayscale = await applyCase(row);

    expect(grayscale.getAlarmTimeMs()).toBe(expectedTimeMs);
  });
});
