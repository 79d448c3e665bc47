import type { InstalledApp } from '../../app/domain/apps/installedApp';
import { getLocalDate, getWeekday, toDayIndex } from '../../app/domain/time/calendar';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../app/domain/time/timeOfDay';
import { listIntervalTotals, mergeTotals } from '../../app/domain/usage/appTotals';
import type { UsageEvent } from '../../app/domain/usage/usageEvent';
import { listAdjacentRanges, listDayRanges } from '../../app/domain/usage/usagePeriod';
import { buildUsageTimeline, type TimeRange } from '../../app/domain/usage/usageTimeline';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { UsageHistory } from '../../test/fakes/fakeUsageSource';
import { TARN_PACKAGE_NAME } from '../../test/fakes/fakeWindowManager';
import { createSeededRandom } from '../../test/fixtures/seededRandom';
import { createUsageEvent } from '../../test/fixtures/usage';

const MS_PER_WEEK = 7 * 24 * MS_PER_HOUR;
const EVENT_RETENTION_MS = 9 * 24 * MS_PER_HOUR;
const BUCKET_COUNT = 4;
/** Android's weeks start at an arbitrary time; these start on Saturdays at 03:00 UTC. */
const BUCKET_OFFSET_MS = 51 * MS_PER_HOUR;
const HOME_DURATION_MS = 4000;
const SEED_MULTIPLIER = 2_654_435_761;
const WEEKEND_DAYS = [0, 6];

const DEFAULT_PROFILE = { weight: 1, meanMinutes: 1.5 };
const PROFILES_BY_LABEL: Record<string, typeof DEFAULT_PROFILE> = {
  Messages: { weight: 44, meanMinutes: 1.8 },
  Clips: { weight: 18, meanMinutes: 8 },
  Browser: { weight: 16, meanMinutes: 4 },
  Social: { weight: 12, meanMinutes: 4 },
  Mail: { weight: 6, meanMinutes: 2 },
  News: { weight: 6, meanMinutes: 5 },
  Music: { weight: 6, meanMinutes: 1 },
  Maps: { weight: 3, meanMinutes: 6 },
  Phone: { weight: 3, meanMinutes: 5 },
};

interface SessionType {
  packageName: string;
  meanMinutes: number;
}

/** Repeats each app by its weight, so that a uniform choice favors the frequent ones. */
function listSessionTypes(apps: InstalledApp[]): SessionType[] {
  return apps.flatMap(({ packageName, label }) => {
    const { weight, meanMinutes } = PROFILES_BY_LABEL[label] ?? DEFAULT_PROFILE;
    return Array.from({ length: weight }, () => ({ packageName, meanMinutes }));
  });
}

/** The user unlocks the phone, opens an app from Home and turns the screen off. */
function createUnlockEvents(packageName: string, { startMs, endMs }: TimeRange): UsageEvent[] {
  const unlockMs = startMs - HOME_DURATION_MS;
  return [
    createUsageEvent('screenOn', unlockMs),
    createUsageEvent('resumed', unlockMs, TARN_PACKAGE_NAME),
    createUsageEvent('paused', startMs, TARN_PACKAGE_NAME),
    createUsageEvent('resumed', startMs, packageName),
    createUsageEvent('screenOff', endMs),
    createUsageEvent('paused', endMs, packageName),
  ];
}

/** Seeded by the date, so that a day's usage is the same whenever it is read. */
function createDayEvents(day: TimeRange, sessionTypes: SessionType[]): UsageEvent[] {
  const dayIndex = toDayIndex(getLocalDate(day.startMs));
  const getRandom = createSeededRandom(dayIndex * SEED_MULTIPLIER);
  const maxGapMinutes = WEEKEND_DAYS.includes(getWeekday(dayIndex)) ? 32 : 48;
  const events: UsageEvent[] = [];
  let startMs = day.startMs + Math.round((6.5 + getRandom()) * MS_PER_HOUR);
  while (startMs < day.endMs - MS_PER_HOUR) {
    const sessionType = sessionTypes[Math.floor(getRandom() * sessionTypes.length)];
    if (sessionType === undefined) {
      break;
    }
    const minutes = sessionType.meanMinutes * (0.2 + 1.6 * getRandom());
    const endMs = startMs + Math.round(minutes * MS_PER_MINUTE);
    events.push(...createUnlockEvents(sessionType.packageName, { startMs, endMs }));
    startMs = endMs + Math.round((1 + maxGapMinutes * getRandom() ** 2) * MS_PER_MINUTE);
  }
  return events;
}

function createHistory(nowMs: number, sessionTypes: SessionType[]): UsageHistory {
  const lastBucketStartMs = nowMs - ((nowMs - BUCKET_OFFSET_MS) % MS_PER_WEEK);
  const bucketStartTimesMs = Array.from(
    { length: BUCKET_COUNT },
    (_, index) => lastBucketStartMs - index * MS_PER_WEEK,
  );
  const days = listDayRanges(getLocalDate(Math.min(...bucketStartTimesMs)), getLocalDate(nowMs));
  const events = days.flatMap((day) => createDayEvents(day, sessionTypes));
  const timeline = buildUsageTimeline(events, nowMs);
  return {
    events: events.filter(
      ({ timestampMs }) => timestampMs > nowMs - EVENT_RETENTION_MS && timestampMs <= nowMs,
    ),
    buckets: listAdjacentRanges(bucketStartTimesMs, nowMs).flatMap((range) =>
      mergeTotals(listIntervalTotals(timeline, range)).map((total) => ({ ...total, ...range })),
    ),
  };
}

export function addSampleUsage(device: FakeDevice): void {
  const sessionTypes = listSessionTypes(device.installedApps.getApps());
  device.usageSource.setHistory((nowMs) => createHistory(nowMs, sessionTypes));
}
