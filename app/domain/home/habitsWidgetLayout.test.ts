import { countVisibleRings, getHabitsWidgetLayout } from './habitsWidgetLayout';

describe('getHabitsWidgetLayout', () => {
  it.each([
    { rowCount: 4, rowItems: ['a', 'b', 'c'], overflowItems: [] },
    { rowCount: 3, rowItems: ['a', 'b', 'c'], overflowItems: [] },
    { rowCount: 2, rowItems: ['a'], overflowItems: ['b', 'c'] },
    { rowCount: 1, rowItems: [], overflowItems: ['a', 'b', 'c'] },
  ])('fits three items in $rowCount rows', ({ rowCount, ...expected }) => {
    expect(getHabitsWidgetLayout(['a', 'b', 'c'], rowCount)).toEqual(expected);
  });
});

describe('countVisibleRings', () => {
  it.each([
    { itemCount: 6, slotCount: 6, expected: 6 },
    { itemCount: 7, slotCount: 6, expected: 4 },
    { itemCount: 2, slotCount: 1, expected: 0 },
  ])('shows $expected of $itemCount in $slotCount slots', ({ itemCount, slotCount, expected }) => {
    expect(countVisibleRings(itemCount, slotCount)).toBe(expected);
  });
});
