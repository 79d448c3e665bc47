import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { RADII } from '../../../theme/tokens';
import { LakeArtwork } from './LakeArtwork';

/** The lake, cropped to the size that `style` gives it. */
export function LakeIllustration({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <LakeArtwork />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 160, overflow: 'hidden', borderRadius: RADII.sheet },
});
