import { toMinuteOfDay } from '../../time/timeOfDay';
import { getArcProgress, getDayPhase } from './dayCycle';

describe('getDayPhase', () => {
  it.each([
    ['00:00', 'night'],
    ['05:00', 'night'],
    ['06:29', 'twilight'],
    ['06:30', 'goldenHour'],
    ['08:00', 'day'],
    ['18:59', 'goldenHour'],
    ['19:00', 'twilight'],
    ['20:30', 'night'],
  ])('at %s returns %s', (time, expectedPhase) => {
    expect(getDayPhase(toMinuteOfDay(time))).toBe(expectedPhase);
  });
});

describe('getArcProgress', () => {
  it.each([
    ['06:30', 0],
    ['12:45', 0.5],
    ['18:59', 0.999],
  ])('puts the sun at %s at %d of its arc', (time, expectedProgress) => {
    expect(getArcProgress(toMinuteOfDay(time))).toBeCloseTo(expectedProgress, 3);
  });

  it.each([
    ['19:00', 0],
    ['23:59', 0.433],
    ['00:00', 0.435],
    ['06:29', 0.999],
  ])('puts the moon at %s at %d of its arc', (time, expectedProgress) => {
    expect(getArcProgress(toMinuteOfDay(time))).toBeCloseTo(expectedProgress, 3);
  });
});
