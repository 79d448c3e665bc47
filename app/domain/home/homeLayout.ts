/** The order in which widgets get rows. It also caps them at 4 for habits and 3 for tasks. */
const ROW_PRIORITY = [
  'habits',
  'tasks',
  'focus',
  'habits',
  'habits',
  'tasks',
  'habits',
  'tasks',
] as const;
/** Of widgets and favorites together. More rows would cover a tall phone's wallpaper. */
const MAX_TOTAL_ROW_COUNT = 8;
/** The height that one column of favorites must leave free. */
const MIN_WALLPAPER_HEIGHT = 120;

export type RowCounts = Record<(typeof ROW_PRIORITY)[number], number>;

/** Heights in dp. */
interface HomeMetrics {
  widgetRowHeight: number;
  /** What a widget adds to its rows: padding, border and margin. */
  widgetChromeHeight: number;
  favoriteRowHeight: number;
  /** No widget extends into this much of the bottom, so a snackbar covers none of its buttons. */
  snackbarHeight: number;
}

interface HomeLayoutInput {
  /** The height between the clock and the toolbar. */
  availableHeight: number;
  /** 0 for a widget that is turned off. */
  requestedRowCounts: RowCounts;
  favoriteCount: number;
}

interface HomeLayout {
  /** 0 for a widget that is turned off or does not fit. */
  rowCounts: RowCounts;
  favoriteColumnCount: 1 | 2;
}

/**
 * Reserves two columns of favorites, and gives the rest of `availableHeight` to widget rows. If enough
 * remains, the favorites get one column.
 */
export function getHomeLayout(input: HomeLayoutInput, metrics: HomeMetrics): HomeLayout {
  const { availableHeight, requestedRowCounts, favoriteCount } = input;
  const { widgetRowHeight, widgetChromeHeight, favoriteRowHeight, snackbarHeight } = metrics;
  const favoriteRowCount = Math.ceil(favoriteCount / 2);
  const reservedHeight = Math.max(favoriteRowCount * favoriteRowHeight, snackbarHeight);
  const rowCounts: RowCounts = { habits: 0, tasks: 0, focus: 0 };
  let freeRowCount = MAX_TOTAL_ROW_COUNT - favoriteRowCount;
  let freeHeight = availableHeight;

  for (const widgetId of ROW_PRIORITY) {
    const rowHeight = widgetRowHeight + (rowCounts[widgetId] === 0 ? widgetChromeHeight : 0);
    const hasRoom = freeRowCount > 0 && freeHeight - rowHeight >= reservedHeight;
    if (hasRoom && rowCounts[widgetId] < requestedRowCounts[widgetId]) {
      rowCounts[widgetId] += 1;
      freeRowCount -= 1;
      freeHeight -= rowHeight;
    }
  }

  const wallpaperHeight = freeHeight - favoriteCount * favoriteRowHeight;
  return { rowCounts, favoriteColumnCount: wallpaperHeight >= MIN_WALLPAPER_HEIGHT ? 1 : 2 };
}
