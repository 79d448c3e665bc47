import { getHomeLayout } from './homeLayout';

const METRICS = {
  widgetRowHeight: 50,
  widgetChromeHeight: 20,
  favoriteRowHeight: 50,
  snackbarHeight: 100,
};
const FULL_HOME = {
  availableHeight: 2000,
  requestedRowCounts: { habits: 9, tasks: 9, focus: 1 },
  favoriteCount: 6,
};

describe('getHomeLayout', () => {
  it.each([
    [300, { habits: 1, tasks: 1, focus: 0 }],
    [360, { habits: 1, tasks: 1, focus: 1 }],
    [410, { habits: 2, tasks: 1, focus: 1 }],
    [460, { habits: 3, tasks: 1, focus: 1 }],
  ])('shares a height of %i as %j', (availableHeight, expected) => {
    expect(getHomeLayout({ ...FULL_HOME, availableHeight }, METRICS).rowCounts).toEqual(expected);
  });

  it.each([
    [0, { habits: 4, tasks: 3, focus: 1 }],
    [2, { habits: 4, tasks: 2, focus: 1 }],
    [4, { habits: 3, tasks: 2, focus: 1 }],
    [6, { habits: 3, tasks: 1, focus: 1 }],
  ])('caps a tall screen with %i favorites at %j', (favoriteCount, expected) => {
    expect(getHomeLayout({ ...FULL_HOME, favoriteCount }, METRICS).rowCounts).toEqual(expected);
  });

  it('gives tasks the rows that habits do not need, up to three', () => {
    const requestedRowCounts = { habits: 1, tasks: 9, focus: 1 };

    const { rowCounts } = getHomeLayout({ ...FULL_HOME, requestedRowCounts }, METRICS);

    expect(rowCounts).toEqual({ habits: 1, tasks: 3, focus: 1 });
  });

  it('gives no height to a widget that is turned off', () => {
    const requestedRowCounts = { habits: 0, tasks: 9, focus: 0 };

    const { rowCounts } = getHomeLayout(
      { ...FULL_HOME, availableHeight: 270, requestedRowCounts },
      METRICS,
    );

    expect(rowCounts).toEqual({ habits: 0, tasks: 2, focus: 0 });
  });

  it('reserves the height of the snackbar when there are no favorites', () => {
    const { rowCounts } = getHomeLayout(
      { ...FULL_HOME, availableHeight: 359, favoriteCount: 0 },
      METRICS,
    );

    expect(rowCounts).toEqual({ habits: 1, tasks: 1, focus: 1 });
  });

  it.each([
    [729, 2],
    [730, 1],
  ])('at a height of %i puts the favorites in %i columns', (availableHeight, expected) => {
    expect(getHomeLayout({ ...FULL_HOME, availableHeight }, METRICS).favoriteColumnCount).toBe(
      expected,
    );
  });
});
