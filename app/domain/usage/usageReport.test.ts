import {
  createSessionEvents,
  createTestBucket,
  createTestReport,
  parseEvents,
  parseLocalTime,
} from '../../../test/fixtures/usage';
import { setTimeZone } from '../../../test/support/testDevice';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/timeOfDay';

function listSegmentMinutes({ segments }) {
  return segments.map(({ source, totalMs }) =>
    source === 'noData' ? null : totalMs / MS_PER_MINUTE,
  );
}

describe('the Day report', () => {
  it('leaves out Tarn, whose resume still separates two launches', () => {
    const events = parseEvents(
      '10:00 resumed a, 10:05 resumed app.tarn.launcher, 10:30 resumed a, 10:35 screenOff',
    );

    const { records } = createTestReport({ events });

    expect(records).toEqual([
      {
        packageName: 'a',
        label: 'A',
        foregroundMs: 600_000,
        launches: 2,
        periodStart: '2027-01-21',
      },
    ]);
  });

  it('splits a session between its hours', () => {
    const report = createTestReport({ events: createSessionEvents('a', '00:50', '02:15') });

    expect(listSegmentMinutes(report).slice(0, 4)).toEqual([10, 60, 15, 0]);
  });

  it.each([
    { date: '2027-03-28', hourCount: 23 },
    { date: '2027-10-31', hourCount: 25 },
  ])('has $hourCount hours on $date in Berlin', ({ date, hourCount }) => {
    setTimeZone('Europe/Berlin');

    const { segments } = createTestReport({ nowMs: parseLocalTime(`${date} 12:00`) });

    expect(segments).toHaveLength(hourCount);
  });
});

describe('the Week report', () => {
  const fiveDaysOfEvents = [17, 18, 19, 20, 21].flatMap((day) =>
    createSessionEvents('a', `2027-01-${day} 10:00`, `2027-01-${day} 11:00`),
  );

  it('counts nothing while the phone is off overnight', () => {
    const events = parseEvents(`2027-01-20 22:00 resumed a, 2027-01-20 22:10 shutdown,
      07:00 startup, 07:01 resumed a, 07:08 paused a`);

    const report = createTestReport({ period: 'week', events });

    expect(listSegmentMinutes(report).slice(-2)).toEqual([10, 7]);
  });

  it('splits a session at midnight and counts one launch', () => {
    const events = createSessionEvents('a', '2027-01-20 23:40', '00:20');

    const { segments } = createTestReport({ period: 'week', events });

    expect(segments.flatMap(({ records }) => records)).toMatchObject([
      { periodStart: '2027-01-20', foregroundMs: 1_200_000, launches: 1 },
      { periodStart: '2027-01-21', foregroundMs: 1_200_000, launches: 0 },
    ]);
  });

  it('has no data for the days that the system no longer holds', () => {
    const report = createTestReport({ period: 'week', events: fiveDaysOfEvents });

    expect(listSegmentMinutes(report)).toEqual([null, null, 60, 60, 60, 60, 60]);
  });

  it('leaves days without data out of the average', () => {
    const { dailyAverageMs } = createTestReport({ period: 'week', events: fiveDaysOfEvents });

    expect(dailyAverageMs).toBe(3_600_000);
  });

  it('keeps a day without use in the average', () => {
    const events = createSessionEvents('a', '2027-01-19 10:00', '2027-01-19 13:00');

    const { dailyAverageMs } = createTestReport({ period: 'week', events });

    expect(dailyAverageMs).toBe(3_600_000);
  });

  it.each([
    { start: '2027-03-27 23:00', end: '2027-03-29 01:00', hourCount: 23 },
    { start: '2027-10-30 23:00', end: '2027-11-01 01:00', hourCount: 25 },
  ])('credits $hourCount hours to a DST date in Berlin', ({ start, end, hourCount }) => {
    setTimeZone('Europe/Berlin');
    const events = createSessionEvents('a', start, end);

    const { segments } = createTestReport({ period: 'week', events, nowMs: parseLocalTime(end) });

    expect(segments.at(-2).totalMs / MS_PER_HOUR).toBe(hourCount);
  });
});

describe('the Month report', () => {
  const olderBucket = createTestBucket('a', '2027-01-09 03:00', 500);
  const currentBucket = createTestBucket('a', '2027-01-16 03:00', 90);

  it('counts a bucket that is returned twice once', () => {
    const buckets = [currentBucket, olderBucket, currentBucket];

    const report = createTestReport({ period: 'month', buckets });

    expect(listSegmentMinutes(report)).toEqual([500, 90]);
  });

  it('uses events only for a bucket that they cover whole', () => {
    const buckets = [olderBucket, currentBucket];
    const events = [
      ...createSessionEvents('a', '2027-01-15 10:00', '2027-01-15 10:30'),
      ...createSessionEvents('a', '10:00', '11:00'),
    ];

    const report = createTestReport({ period: 'month', buckets, events });

    expect(listSegmentMinutes(report)).toEqual([500, 60]);
  });

  it('limits a bucket to the time that has elapsed in it', () => {
    const buckets = [createTestBucket('a', '13:08', 90), createTestBucket('b', '13:08', 30)];

    const report = createTestReport({ period: 'month', buckets });

    expect(listSegmentMinutes(report)).toEqual([60]);
  });

  it('falls back to events when the system has no bucket', () => {
    const events = createSessionEvents('a', '10:00', '11:00');

    const report = createTestReport({ period: 'month', events });

    expect(listSegmentMinutes(report)).toEqual([60]);
  });
});
