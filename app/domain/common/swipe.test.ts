import { getSwipeDirection } from './swipe';

const STATIONARY_DRAG = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

describe('getSwipeDirection', () => {
  it.each([
    [{ translationY: -120 }, 'up'],
    [{ translationX: 120, translationY: 30 }, 'right'],
    [{ translationX: -20, velocityX: -900 }, 'left'],
    [{ translationY: 30 }, null],
    [{ translationX: 100, translationY: 100 }, null],
    [{ translationY: -80, velocityY: 600 }, null],
  ])('classifies %j as %s', (drag, expectedDirection) => {
    expect(getSwipeDirection({ ...STATIONARY_DRAG, ...drag })).toBe(expectedDirection);
  });
});
