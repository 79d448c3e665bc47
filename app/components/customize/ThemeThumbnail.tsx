import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { ThemeId } from '../../domain/appearance/appearanceSettings';
import type { Palette } from '../../theme/palettes';
import { getThemePalette } from '../../theme/themeCatalog';

/** A miniature screen: a title, a card with progress, and a primary button. */
function PaletteSample({ palette: { colors } }: { palette: Palette }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 80 70" strokeLinecap="round">
        <Path d="M12 13h24" stroke={colors.text} strokeWidth={5} />
        <Rect
          x={8}
          y={22}
          width={64}
          height={23}
          rx={6}
          fill={colors.card}
          stroke={colors.border}
        />
        <Path d="M16 29.5h14" stroke={colors.secondaryText} strokeWidth={2.5} />
        <Path d="M16.5 37h31" stroke={colors.border} strokeWidth={3.5} />
        <Path d="M16.5 37h20" stroke={colors.accent} strokeWidth={3.5} />
        <Circle cx={61} cy={33.5} r={6} fill={colors.accent} />
        <Path d="M53 56h14" stroke={colors.primary} strokeWidth={10} />
      </Svg>
    </View>
  );
}

export function ThemeThumbnail({ themeId }: { themeId: ThemeId }): ReactElement {
  return (
    <>
      <PaletteSample palette={getThemePalette(themeId, false)} />
      {themeId === 'system' && (
        <View style={styles.rightHalf}>
          <View style={styles.fullWidth}>
            <PaletteSample palette={getThemePalette(themeId, true)} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rightHalf: { position: 'absolute', right: 0, width: '50%', height: '100%', overflow: 'hidden' },
  fullWidth: { position: 'absolute', right: 0, width: '200%', height: '100%' },
});
