import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHomeLayout } from '../../domain/home/homeLayout';
import { useHomeFavorites } from '../../hooks/home/useHomeFavorites';
import { useRequestedRowCounts } from '../../hooks/home/useRequestedRowCounts';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { SPACING } from '../../theme/tokens';
import { MAX_SNACKBAR_CLEARANCE } from '../common/SnackbarHost';
import { WIDGET_CHROME_HEIGHT } from '../common/WidgetCard';
import { WIDGET_ROW_HEIGHT } from '../common/widgetRow';
import { FocusWidget } from '../focus/FocusWidget';
import { TasksWidget } from '../tasks/TasksWidget';
import { CustomizeGestureArea } from './CustomizeGestureArea';
import { FAVORITE_ROW_HEIGHT, FavoriteApps } from './FavoriteApps';
import { FavoritesHint } from './FavoritesHint';
import { HabitsWidget } from './HabitsWidget';
import { WaterReminderHint } from './WaterReminderHint';

const COMPACT_GAP = 6;

/** The widgets and the favorites, fitted to whatever height the clock leaves. */
export function HomeBody({ isCompact }: { isCompact: boolean }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const requestedRowCounts = useRequestedRowCounts();
  const { favorites, favoriteCount, isHintShown, dismissHint } = useHomeFavorites();
  const gap = isCompact ? COMPACT_GAP : SPACING.md;
  const { rowCounts, favoriteColumnCount } = getHomeLayout(
    { availableHeight: size?.height ?? Infinity, requestedRowCounts, favoriteCount },
    {
      widgetRowHeight: WIDGET_ROW_HEIGHT,
      widgetChromeHeight: WIDGET_CHROME_HEIGHT + gap,
      favoriteRowHeight: FAVORITE_ROW_HEIGHT,
      snackbarHeight: MAX_SNACKBAR_CLEARANCE,
    },
  );

  return (
    <View onLayout={handleLayout} style={[styles.body, { gap, marginTop: gap }]}>
      {rowCounts.habits > 0 && <HabitsWidget rowCount={rowCounts.habits} />}
      {rowCounts.tasks > 0 && (
        <CustomizeGestureArea>
          <TasksWidget rowCount={rowCounts.tasks} />
        </CustomizeGestureArea>
      )}
      {rowCounts.focus > 0 && (
        <CustomizeGestureArea>
          <FocusWidget />
        </CustomizeGestureArea>
      )}
      {isHintShown ? (
        <FavoritesHint onDismiss={dismissHint} />
      ) : (
        <FavoriteApps favorites={favorites} columnCount={favoriteColumnCount} />
      )}
      <WaterReminderHint />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
