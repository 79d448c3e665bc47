import { createSeededRandom } from '../../../test/fixtures/seededRandom';
import { createTestReport, createUsageEvent, parseLocalTime } from '../../../test/fixtures/usage';
import { setTimeZone } from '../../../test/support/testDevice';
import { MS_PER_HOUR } from '../time/timeOfDay';
import { EVENT_TYPES } from './usageEvent';

const SEEDS = Array.from({ length: 200 }, (_, index) => index * 7919);
const SPAN_MS = 240 * MS_PER_HOUR;

/** Returns unordered events and implausible buckets around a DST change, some in the future. */
function createRandomInput(seed: number) {
  const getRandom = createSeededRandom(seed);
  const nowMs = parseLocalTime('2027-10-31 00:00') + Math.floor(getRandom() * 48 * MS_PER_HOUR);
  const chooseItem = (items) => items[Math.floor(getRandom() * items.length)];
  const choosePackage = () => chooseItem(['a', 'b', 'c']);
  const chooseOffsetMs = () => Math.floor((getRandom() - 0.1) * SPAN_MS);
  const bucketStartTimesMs = Array.from({ length: 3 }, () => nowMs - 2 * chooseOffsetMs());
  const events = Array.from({ length: Math.floor(getRandom() * 300) }, () =>
    createUsageEvent(
      chooseItem(['resumed', 'resumed', ...Object.keys(EVENT_TYPES)]),
      nowMs - chooseOffsetMs(),
      choosePackage(),
      chooseItem(['One', 'Two']),
    ),
  );
  const buckets = Array.from({ length: 12 }, () => ({
    packageName: choosePackage(),
    startMs: chooseItem(bucketStartTimesMs),
    foregroundMs: chooseOffsetMs(),
  }));
  return { nowMs, events, buckets };
}

function listFailingSeeds(isPropertyTrue) {
  return SEEDS.filter((seed) => !isPropertyTrue(createRandomInput(seed)));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe.each(['day', 'week', 'month'])('any %s report', (period) => {
  it('has no negative duration', () => {
    const failingSeeds = listFailingSeeds((input) =>
      createTestReport({ ...input, period })
        .segments.flatMap(({ records }) => records)
        .every(({ foregroundMs }) => foregroundMs >= 0),
    );

    expect(failingSeeds).toEqual([]);
  });

  it('has no total above the elapsed time', () => {
    const failingSeeds = listFailingSeeds((input) =>
      createTestReport({ ...input, period }).segments.every(
        ({ startMs, endMs, totalMs }) =>
          totalMs <= Math.max(0, Math.min(endMs, input.nowMs) - startMs),
      ),
    );

    expect(failingSeeds).toEqual([]);
  });
});

describe('the Day and Week reports of any events', () => {
  it('agree on the total of today', () => {
    const failingSeeds = listFailingSeeds(
      (input) =>
        createTestReport({ ...input, period: 'day' }).totalMs ===
        createTestReport({ ...input, period: 'week' }).segments.at(-1).totalMs,
    );

    expect(failingSeeds).toEqual([]);
  });
});
