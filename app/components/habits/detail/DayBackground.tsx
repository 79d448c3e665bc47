import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampToRange } from '../../../domain/common/integerRange';
import { getTrackColor } from '../../../theme/colorUtilities';
import { createThemedStyles } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { type DayAppearance, getPartialFillColor } from './dayAppearance';

/** Keeps 1 of 100 distinct from a missed day, and 99 of 100 from a full cell. */
const FILL_PERCENT_RANGE = { min: 12, max: 88 };

interface DayBackgroundProps {
  appearance: DayAppearance;
  /** From 0 to 1: the height of a partial day's fill. */
  progress: number;
  color: string;
  isLegendSwatch?: boolean;
}

/** Covers its parent with the shape that stands for `appearance`. */
export function DayBackground({
  appearance,
  progress,
  color,
  isLegendSwatch = false,
}: DayBackgroundProps): ReactElement | null {
  const styles = useStyles();
  const shapeStyle = [styles.shape, isLegendSwatch && styles.swatchShape];
  switch (appearance) {
    case 'done':
      return <View style={[shapeStyle, { backgroundColor: color }]} />;
    case 'partial':
      return (
        <View style={[shapeStyle, styles.partial]}>
          <View
            style={{
              height: `${clampToRange(Math.round(progress * 100), FILL_PERCENT_RANGE)}%`,
              backgroundColor: getPartialFillColor(color),
            }}
          />
        </View>
      );
    case 'missed':
      return <View style={[shapeStyle, styles.missed]} />;
    case 'skipped':
      return <View style={[shapeStyle, styles.skipped]} />;
    case 'notDue':
      return <View style={[styles.dash, !isLegendSwatch && styles.dashBelowNumber]} />;
    case 'empty':
      return null;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: { position: 'absolute', inset: 0, borderRadius: RADII.cell },
  swatchShape: { borderRadius: RADII.small },
  partial: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surface },
  missed: { backgroundColor: getTrackColor(colors.text) },
  skipped: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  dash: {
    alignSelf: 'center',
    width: 8,
    height: 2,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  dashBelowNumber: { position: 'absolute', bottom: 7 },
}));
