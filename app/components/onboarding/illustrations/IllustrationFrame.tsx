import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getSceneColors } from '../../../theme/illustrationColors';
import { useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';

/** Scales SVG elements, drawn in a 364 x 268 box, to the height that the step's text leaves. */
export function IllustrationFrame({ children }: PropsWithChildren): ReactElement {
  const { backdropTop, backdropBottom } = getSceneColors(useTheme().isDark);
  return (
    <View aria-hidden style={styles.frame}>
      <LinearGradient colors={[backdropTop, backdropBottom]} style={StyleSheet.absoluteFill} />
      <Svg width="100%" height="100%" viewBox="0 0 364 268" style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 132,
    maxHeight: 364,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
  },
});
