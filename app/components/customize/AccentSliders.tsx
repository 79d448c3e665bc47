import type { ReactElement } from 'react';
import { View } from 'react-native';
import ColorPicker, {
  BrightnessSlider,
  HueSlider,
  SaturationSlider,
} from 'reanimated-color-picker';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const TRACK_HEIGHT = 28;
const TRACK_INSET = (SIZES.touchTarget - TRACK_HEIGHT) / 2;
/** Extends the mask over the antialiased edge of a slider. */
const MASK_OVERLAP = 1;
const CHANNELS = [
  { label: 'Hue', Slider: HueSlider, isSpectrumAdaptive: false },
  { label: 'Saturation', Slider: SaturationSlider, isSpectrumAdaptive: true },
  { label: 'Brightness', Slider: BrightnessSlider, isSpectrumAdaptive: true },
];

interface AccentSlidersProps {
  color: string;
  onPick(color: string): void;
}

/**
 * A color applies on release, since each change is stored and renders every screen again. A slider
 * also captures vertical drags, so the column of labels is where the picker scrolls.
 */
export function AccentSliders({ color, onPick }: AccentSlidersProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View aria-hidden style={styles.labels}>
        {CHANNELS.map(({ label }) => (
          <AppText key={label} variant="small" colorRole="secondaryText">
            {label}
          </AppText>
        ))}
      </View>
      <ColorPicker
        boundedThumb
        value={color}
        sliderThickness={SIZES.touchTarget}
        thumbSize={TRACK_HEIGHT}
        thumbScaleAnimationValue={1}
        colorAnnouncementFormat="hex"
        onCompleteJS={({ hex }) => onPick(hex.toUpperCase())}
        style={styles.sliders}
      >
        {CHANNELS.map(({ label, Slider, isSpectrumAdaptive }) => (
          <View key={label}>
            <Slider
              accessibilityLabel={label}
              adaptSpectrum={isSpectrumAdaptive}
              style={styles.slider}
            />
            <View style={styles.mask} />
          </View>
        ))}
      </ColorPicker>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', gap: SPACING.md },
  labels: { justifyContent: 'space-around' },
  sliders: { flex: 1 },
  slider: { borderRadius: SIZES.touchTarget / 2 },
  // The library has no hit slop, so a slider has the full touch height and this hides the excess.
  mask: {
    position: 'absolute',
    top: -MASK_OVERLAP,
    bottom: -MASK_OVERLAP,
    left: -TRACK_INSET - MASK_OVERLAP,
    right: -TRACK_INSET - MASK_OVERLAP,
    borderWidth: TRACK_INSET + MASK_OVERLAP,
    borderRadius: RADII.full,
    borderColor: colors.background,
    pointerEvents: 'none',
  },
}));
