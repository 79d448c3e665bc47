import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type DrinkPreset, formatVolume } from '../../../domain/habits/volume';
import { useLocale } from '../../../hooks/useLocale';
import { getTintColor } from '../../../theme/colorUtilities';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';

const ICON_SIZE = 48;

/** Ionicons has no can or bottle, so the three are drawn to match each other. */
const ICON_PATHS: Record<DrinkPreset['label'], { body: string; details: string }> = {
  Cup: {
    body: 'M10 20H35V34Q35 44 25 44H20Q10 44 10 34Z',
    details: 'M35 24H37Q42 24 42 29.5T37 35H35M10 26H35',
  },
  Can: {
    body: 'M17 10H31L34 15V40L31 44H17L14 40V15Z',
    details: 'M14 15H34M14 39H34M14 29Q19 24 24 27T34 25M23 10L27 7',
  },
  Bottle: {
    body: 'M21 8H27V10Q33 13 33 19V40Q33 44 29 44H19Q15 44 15 40V19Q15 13 21 10Z',
    details: 'M20 3H28V8H20ZM15 23H33M15 34H33',
  },
};

interface DrinkPresetButtonProps {
  preset: DrinkPreset;
  color: string;
  onPress(): void;
}

export function DrinkPresetButton({
  preset,
  color,
  onPress,
}: DrinkPresetButtonProps): ReactElement {
  const styles = useStyles();
  const { volumeUnit, formatNumber } = useLocale();
  const volumeText = formatVolume(preset.volumeMl, volumeUnit, formatNumber);
  const { body, details } = ICON_PATHS[preset.label];
  return (
    <PressableScale
      aria-label={`${preset.label}, ${volumeText}`}
      onPress={onPress}
      style={styles.button}
    >
      <Svg
        aria-hidden
        width={ICON_SIZE}
        height={ICON_SIZE}
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={body} fill={getTintColor(color)} />
        <Path d={details} fill="none" />
      </Svg>
      <AppText variant="bodyStrong" style={styles.label}>
        {preset.label}
      </AppText>
      <AppText isCentered variant="small" colorRole="secondaryText">
        {volumeText}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { marginTop: SPACING.xs },
}));
