import { getClockWords } from './clockWords';

describe('getClockWords', () => {
  it.each([
    ['00:00', 'exactly', 'midnight'],
    ['00:01', 'one past', 'midnight'],
    ['09:15', 'quarter past', 'nine'],
    ['11:40', 'twenty to', 'noon'],
    ['12:30', 'half past', 'noon'],
    ['12:31', 'twenty-nine to', 'one'],
    ['14:21', 'twenty-one past', 'two'],
    ['14:45', 'quarter to', 'three'],
    ['23:59', 'one to', 'midnight'],
  ])('reads %s as "%s %s"', (time, minutePhrase, hourName) => {
    expect(getClockWords(time)).toEqual({ minutePhrase, hourName });
  });
});
