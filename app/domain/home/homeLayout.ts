const MAX_ROW_COUNTS = { habits: 4, tasks: 3, focus: 1 };
/** Across all widgets. More rows would push the favorites over the wallpaper's scenery. */
const MAX_TOTAL_ROW_COUNT = 7;
/** The height that one column of favorites must leave free. */
const MIN_WALLPAPER_HEIGHT = 120;
const WIDGET_IDS_BY_PRIORITY = ['habits', 'tasks', 'focus'] as const;

export type RowCounts = Record<(typeof WIDGET_IDS_BY_PRIORITY)[number], number>;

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
 * Shares `availableHeight` in this order: two columns of favorites, a first row for each widget,
 * further habit rows, further task rows, and one column of favorites.
 */
export function getHomeLayout(input: HomeLayoutInput, metrics: HomeMetrics): HomeLayout {
  const { availableHeight, requestedRowCounts, favoriteCount } = input;
  const { widgetRowHeight, widgetChromeHeight, favoriteRowHeight, snackbarHeight } = metrics;
  const twoColumnHeight = Math.ceil(favoriteCount / 2) * favoriteRowHeight;
  const maxWidgetsHeight = availableHeight - Math.max(twoColumnHeight, snackbarHeight);
  const rowCounts: RowCounts = { habits: 0, tasks: 0, focus: 0 };
  let widgetsHeight = 0;

  for (const widgetId of listRowRequests(requestedRowCounts)) {
    const addedHeight = widgetRowHeight + (rowCounts[widgetId] === 0 ? widgetChromeHeight : 0);
    if (widgetsHeight + addedHeight > maxWidgetsHeight) {
      break;
    }
    rowCounts[widgetId] += 1;
    widgetsHeight += addedHeight;
  }

  const freeHeight = availableHeight - widgetsHeight - favoriteCount * favoriteRowHeight;
  return { rowCounts, favoriteColumnCount: freeHeight >= MIN_WALLPAPER_HEIGHT ? 1 : 2 };
}

/** Returns a widget's id once for each row that it may get, the most important row first. */
function listRowRequests(requestedRowCounts: RowCounts): (keyof RowCounts)[] {
  const firstRows = WIDGET_IDS_BY_PRIORITY.filter((widgetId) => requestedRowCounts[widgetId] > 0);
  const furtherRows = firstRows.flatMap((widgetId) => {
    const rowCount = Math.min(requestedRowCounts[widgetId], MAX_ROW_COUNTS[widgetId]);
    return Array.from({ length: rowCount - 1 }, () => widgetId);
  });
  return [...firstRows, ...furtherRows].slice(0, MAX_TOTAL_ROW_COUNT);
}
