import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHomeAccessibilityActions } from '../../hooks/home/useHomeAccessibilityActions';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSettings } from '../../hooks/useSettings';
import { SIZES, SPACING } from '../../theme/tokens';
import { BellButton } from '../bell/BellButton';
import { CustomizeGestureArea } from './CustomizeGestureArea';
import { HomeBody } from './HomeBody';
import { HomeClock } from './HomeClock';

/** Below this height the clock and the gaps shrink in favor of widget rows. */
const MIN_REGULAR_HEIGHT = 700;

/** Everything on Home between the wallpaper and the toolbar. It fills its parent and never scrolls. */
export function HomeContent({ bannerHeight = 0 }: { bannerHeight?: number }): ReactElement {
  const isToolbarVisible = useSettings((settings) => settings.isToolbarVisible);
  const accessibilityProps = useHomeAccessibilityActions();
  const [size, handleLayout] = useMeasuredSize();
  const isCompact = size !== null && size.height < MIN_REGULAR_HEIGHT;
  const paddingBottom = bannerHeight + (isToolbarVisible ? SIZES.toolbar : 0) + SPACING.md;

  return (
    <View onLayout={handleLayout} style={[styles.content, { paddingBottom }]}>
      <View style={[styles.header, !isCompact && styles.regularHeader]}>
        <View {...accessibilityProps} style={styles.clock}>
          <HomeClock isCompact={isCompact} />
        </View>
        <CustomizeGestureArea>
          <BellButton />
        </CustomizeGestureArea>
      </View>
      <HomeBody isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SIZES.gutter },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: SPACING.sm },
  regularHeader: { paddingTop: SPACING.xl, marginBottom: SPACING.sm },
  clock: { flex: 1, paddingLeft: SPACING.sm },
});
