import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
} from 'reanimated-color-picker';
import { SPACING } from '../../theme/tokens';

const TRACK_HEIGHT = 28;

interface AccentSlidersProps {
  color: string;
  onPick(color: string): void;
}

/** A color applies on release, since each change is stored and renders every screen again. */
export function AccentSliders({ color, onPick }: AccentSlidersProps): ReactElement {
  return (
    <ColorPicker
      adaptSpectrum
      boundedThumb
      thumbShape="circle"
      value={color}
      sliderThickness={TRACK_HEIGHT}
      thumbSize={TRACK_HEIGHT}
      colorAnnouncementFormat="hex"
      onCompleteJS={({ hex }) => onPick(hex.toUpperCase())}
      style={styles.sliders}
    >
      <HueSlider accessibilityLabel="Hue" style={styles.track} />
      <SaturationSlider accessibilityLabel="Saturation" style={styles.track} />
      <BrightnessSlider accessibilityLabel="Brightness" style={styles.track} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  sliders: { gap: SPACING.lg, paddingVertical: SPACING.xs },
  track: { borderRadius: TRACK_HEIGHT / 2 },
});
