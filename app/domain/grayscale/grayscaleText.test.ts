import { BRITISH_LOCALE } from '../../../test/fakes/fakeLocalization';
import { createFormatters } from '../common/formatters';
import { DEFAULT_GRAYSCALE_SCHEDULE } from './grayscaleSchedule';
import { describeNextChange } from './grayscaleText';

const formatters = createFormatters(BRITISH_LOCALE);
const MANUAL_ON = { isOn: true, expiresAt: '2027-01-21T22:00:00.000Z' };
const MANUAL_OFF = { isOn: false, expiresAt: '2027-01-22T07:00:00.000Z' };

describe('describeNextChange on a Thursday', () => {
  it.each([
    [undefined, '14:00', false, { enabled: false }],
    ['On until you turn it off', '14:00', true, { enabled: false }],
    ['Turns on today at 22:00', '14:00', false, {}],
    ['Turns on Saturday at 22:00', '14:00', false, { days: [6] }],
    ['Turns off today at 07:00', '01:00', true, {}],
    ['Turns off tomorrow at 07:00', '14:00', true, { override: MANUAL_ON }],
    ['Turns on tomorrow at 22:00', '23:00', false, { override: MANUAL_OFF }],
    ['Turns on next Thursday at 22:00', '23:00', false, { days: [4], override: MANUAL_OFF }],
  ])('returns "%s"', (expected, time, isOn, fields) => {
    const schedule = { ...DEFAULT_GRAYSCALE_SCHEDULE, enabled: true, ...fields };

    const text = describeNextChange(schedule, isOn, Date.parse(`2027-01-21T${time}Z`), formatters);

    expect(text).toBe(expected);
  });
});
