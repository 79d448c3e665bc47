import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHomeTheme } from '../../hooks/home/useHomeTheme';
import { type Size, useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createThemedStyles, ThemeContext } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { HomeContent } from '../home/HomeContent';
import { HomeToolbar } from '../home/HomeToolbar';
import { Wallpaper } from '../wallpapers/Wallpaper';

/** Takes the copy of Home out of the accessibility tree and the focus order. */
const INERT_PROPS = { 'aria-hidden': true, inert: true };

/** The real Home, laid out at `screenSize` and scaled down to the height of its parent. */
export const HomePreview = memo(function HomePreview({
  screenSize,
}: {
  screenSize: Size;
}): ReactElement {
  const styles = useStyles();
  const homeTheme = useHomeTheme();
  const insets = useSafeAreaInsets();
  const [frameSize, handleLayout] = useMeasuredSize();
  const scale = (frameSize?.height ?? 0) / screenSize.height;

  return (
    <View
      accessible
      role="img"
      aria-label="Preview of Home"
      onLayout={handleLayout}
      style={[styles.frame, { aspectRatio: screenSize.width / screenSize.height }]}
    >
      <View {...INERT_PROPS} style={[styles.home, screenSize, { transform: [{ scale }] }]}>
        <Wallpaper />
        <View style={[styles.column, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <ThemeContext value={homeTheme}>
            <HomeContent />
            <View style={styles.toolbar}>
              <HomeToolbar />
            </View>
          </ThemeContext>
        </View>
      </View>
      <View style={styles.outline} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  home: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  toolbar: { position: 'absolute', left: SIZES.gutter, right: SIZES.gutter, bottom: SPACING.md },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
