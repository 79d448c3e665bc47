import { DEFAULT_FOCUS_CONFIG } from './focusConfig';
import { formatCountdown, formatCycle, formatNextPhase, formatSessionResult } from './focusText';

describe('formatCountdown', () => {
  it.each([
    [0, '0:00'],
    [1, '0:01'],
    [59_001, '1:00'],
    [7_200_000, '120:00'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});

describe('formatCycle', () => {
  it('restarts the count after a long break', () => {
    expect(formatCycle(4, DEFAULT_FOCUS_CONFIG)).toBe('Round 1 of 4');
  });
});

describe('formatNextPhase', () => {
  it.each([
    ['work', 0, 'Next: 5 min break'],
    ['work', 3, 'Next: 15 min long break'],
    ['longBreak', 3, 'Next: 25 min work'],
  ])('follows %s of cycle %i with "%s"', (phase, cycleIndex, expectedText) => {
    expect(formatNextPhase({ phase, cycleIndex }, DEFAULT_FOCUS_CONFIG)).toBe(expectedText);
  });
});

describe('formatSessionResult', () => {
  it.each([
    [0, 'You stopped during the first round.\nStart again whenever you’re ready.'],
    [2, 'You completed 2 rounds.\nThat was time well spent.'],
  ])('describes %i completed cycles', (cycleCount, expectedText) => {
    expect(formatSessionResult(cycleCount)).toBe(expectedText);
  });
});
