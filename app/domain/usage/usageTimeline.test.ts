import { parseEvents, parseLocalTime } from '../../../test/fixtures/usage';
import { getLocalTime } from '../time/timeOfDay';
import { buildUsageTimeline } from './usageTimeline';

function buildTimeline(eventText: string) {
  return buildUsageTimeline(parseEvents(eventText), parseLocalTime('14:08'));
}

describe('buildUsageTimeline intervals', () => {
  it.each([
    {
      rule: 'keeps an app open when its previous activity pauses late',
      events:
        '10:00 resumed a/List, 10:05 resumed a/Item, 10:06 paused a/List, 10:20 paused a/Item',
      expected: ['a 10:00-10:05', 'a 10:05-10:20'],
    },
    {
      rule: 'ignores the late stop of an older instance of the same class',
      events: '10:00 resumed a, 10:05 paused a, 10:05 resumed a, 10:06 stopped a, 10:20 paused a',
      expected: ['a 10:00-10:05', 'a 10:05-10:20'],
    },
    {
      rule: 'ends at a stop that follows no pause',
      events: '10:00 resumed a, 10:05 stopped a',
      expected: ['a 10:00-10:05'],
    },
    { rule: 'ignores a pause with no resume', events: '00:20 paused a', expected: [] },
    {
      rule: 'counts the time of duplicate resumes once',
      events: '10:00 resumed a, 10:01 resumed a, 10:05 paused a',
      expected: ['a 10:00-10:01', 'a 10:01-10:05'],
    },
    {
      rule: 'ends at the first of duplicate pauses',
      events: '10:00 resumed a, 10:05 paused a, 10:09 paused a',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'reorders swapped neighbors',
      events: '10:05 paused a, 10:00 resumed a',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'ends when the screen turns off without a pause',
      events: '10:00 resumed a, 10:05 screenOff',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'ends when the keyguard shows without a pause',
      events: '10:00 resumed a, 10:05 keyguardShown',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'continues after unlock if the app never paused',
      events: `10:00 resumed a, 10:05 screenOff, 10:05 keyguardShown,
        11:00 screenOn, 11:01 keyguardHidden, 11:10 paused a`,
      expected: ['a 10:00-10:05', 'a 11:01-11:10'],
    },
    {
      rule: 'does not continue after unlock if the app paused',
      events: '10:00 resumed a, 10:05 keyguardShown, 10:06 paused a, 11:00 keyguardHidden',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'counts an activity shown above the keyguard',
      events: '09:00 keyguardShown, 10:00 resumed call, 10:05 paused call',
      expected: ['call 10:00-10:05'],
    },
    {
      rule: 'ignores an activity that is open while the screen is off',
      events: '09:00 screenOff, 10:00 resumed a, 11:00 paused a',
      expected: [],
    },
    {
      rule: 'ends at a shutdown',
      events: '10:00 resumed a, 10:05 shutdown, 11:00 startup',
      expected: ['a 10:00-10:05'],
    },
    {
      rule: 'discards what is still open at a startup',
      events: '10:00 resumed a, 11:00 startup',
      expected: [],
    },
    {
      rule: 'credits one app at a time in split screen',
      events: '10:00 resumed a, 10:05 resumed b, 10:10 paused b, 10:20 paused a',
      expected: ['a 10:00-10:05', 'b 10:05-10:10', 'a 10:10-10:20'],
    },
    {
      rule: 'bounds a missing pause by the resume of another app',
      events: '10:00 resumed a, 10:05 resumed b, 10:10 paused b, 12:00 resumed c, 12:05 paused c',
      expected: ['a 10:00-10:05', 'b 10:05-10:10', 'c 12:00-12:05'],
    },
    {
      rule: 'continues across a bucket rollover',
      events: '10:00 resumed a, 10:05 rolloverPaused a, 10:05 rolloverResumed a, 10:20 paused a',
      expected: ['a 10:00-10:05', 'a 10:05-10:20'],
    },
    {
      rule: 'ends at the current time at the latest',
      events: '14:00 resumed a, 15:00 paused a',
      expected: ['a 14:00-14:08'],
    },
  ])('$rule', ({ events, expected }) => {
    const { intervals } = buildTimeline(events);

    const descriptions = intervals.map(
      ({ packageName, startMs, endMs }) =>
        `${packageName} ${getLocalTime(startMs)}-${getLocalTime(endMs)}`,
    );
    expect(descriptions).toEqual(expected);
  });
});

describe('buildUsageTimeline launches', () => {
  it.each([
    {
      rule: 'counts one for three activities of one app',
      events: '10:00 resumed a/One, 10:01 paused a/One, 10:01 resumed a/Two, 10:02 resumed a/Three',
      expected: ['a'],
    },
    {
      rule: 'counts a return after another package',
      events: '10:00 resumed a, 10:01 resumed b, 10:02 resumed a',
      expected: ['a', 'b', 'a'],
    },
    {
      rule: 'counts none for a bucket rollover',
      events: '10:05 rolloverResumed a, 10:06 resumed a/Other',
      expected: [],
    },
    {
      rule: 'counts the same app again after a startup',
      events: '10:00 resumed a, 11:00 startup, 11:01 resumed a',
      expected: ['a', 'a'],
    },
  ])('$rule', ({ events, expected }) => {
    const { launchEvents } = buildTimeline(events);

    expect(launchEvents.map(({ packageName }) => packageName)).toEqual(expected);
  });
});
