import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { LAKE_COLORS } from '../../theme/wallpapers/lakeColors';

/** Farthest first, in a 412 x 130 box whose bottom edge is the shore. */
const RIDGE_PATHS = [
  'M0 68C22 84 44 96 80 88S128 66 152 48S186 30 206 34S240 66 272 74S322 66 346 70S390 80 412 76V130H0Z',
  'M0 90C30 82 44 66 68 66S108 90 150 96S206 84 232 86S290 106 326 92S372 56 390 60S406 68 412 72V130H0Z',
  'M0 124C40 120 70 126 98 112S132 96 152 102S204 120 240 112S296 108 326 116S384 100 412 104V130H0Z',
];

export function LakeWallpaper(): ReactElement {
  const colors = useTheme().isDark ? LAKE_COLORS.night : LAKE_COLORS.day;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={colors.sky} style={styles.sky}>
        <Svg viewBox="0 0 412 130" preserveAspectRatio="xMidYMax slice" style={styles.ridges}>
          <Circle cx={322} cy={44} r={40} fill={colors.orb} />
          {RIDGE_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={colors.ridges[index]} />
          ))}
        </Svg>
      </LinearGradient>
      <LinearGradient colors={colors.water} style={styles.water} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, justifyContent: 'flex-end' },
  ridges: { width: '100%', aspectRatio: 412 / 130 },
  water: { height: '12%' },
});
