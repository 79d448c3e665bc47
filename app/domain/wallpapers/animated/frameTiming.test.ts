import { advanceLoopProgress, isFrameDue } from './frameTiming';

describe('isFrameDue', () => {
  it('accepts a second 60 Hz vsync whose timestamp is slightly early', () => {
    expect(isFrameDue(33.2)).toBe(true);
  });
});

describe('advanceLoopProgress', () => {
  it('advances a quarter of the loop in 15 minutes', () => {
    expect(advanceLoopProgress(0.5, 900_000)).toBe(0.75);
  });

  it('wraps around at the end of the loop', () => {
    expect(advanceLoopProgress(0.875, 900_000)).toBe(0.125);
  });
});
