import { MINUTES_PER_HOUR, type TimeOfDay, toMinuteOfDay } from '../time/timeOfDay';
import { HOURS_PER_HALF_DAY } from './clockText';

const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
  'thirteen',
  'fourteen',
  'fifteen',
  'sixteen',
  'seventeen',
  'eighteen',
  'nineteen',
  'twenty',
];
const MINUTE_NAMES: Record<number, string> = { 15: 'quarter', 30: 'half' };
const HOUR_NAMES: Record<number, string> = { 0: 'midnight', 12: 'noon', 24: 'midnight' };

interface ClockWords {
  minutePhrase: string;
  hourName: string;
}

/** `value` is from 1 to 29. */
function spellNumber(value: number): string {
  return NUMBER_WORDS[value - 1] ?? `twenty-${spellNumber(value - NUMBER_WORDS.length)}`;
}

function spellMinutes(minuteCount: number): string {
  return MINUTE_NAMES[minuteCount] ?? spellNumber(minuteCount);
}

function spellHour(hour: number): string {
  return HOUR_NAMES[hour] ?? spellNumber(hour % HOURS_PER_HALF_DAY);
}

/** Returns `time` as it is spoken, to the minute: 14:45 is "quarter to" and "three". */
export function getClockWords(time: TimeOfDay): ClockWords {
  const hour = Math.floor(toMinuteOfDay(time) / MINUTES_PER_HOUR);
  const minute = toMinuteOfDay(time) % MINUTES_PER_HOUR;
  if (minute === 0) {
    return { minutePhrase: 'exactly', hourName: spellHour(hour) };
  }
  if (minute <= MINUTES_PER_HOUR / 2) {
    return { minutePhrase: `${spellMinutes(minute)} past`, hourName: spellHour(hour) };
  }
  return {
    minutePhrase: `${spellMinutes(MINUTES_PER_HOUR - minute)} to`,
    hourName: spellHour(hour + 1),
  };
}
