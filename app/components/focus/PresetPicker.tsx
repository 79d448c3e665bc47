import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FOCUS_PRESETS,
  type FocusDurations,
  hasSameDurations,
} from '../../domain/focus/focusDurations';
import { formatDurations } from '../../domain/focus/focusText';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

/** Three tiles fit a narrow phone up to this font scale. */
const MAX_FONT_SCALE = 1.2;

interface PresetPickerProps {
  onSelect(durations: FocusDurations): void;
}

export function PresetPicker({ onSelect }: PresetPickerProps): ReactElement {
  const styles = useStyles();
  const config = useFocusConfig();
  return (
    <View role="radiogroup" aria-label="Presets" style={styles.row}>
      {FOCUS_PRESETS.map(({ name, durations }) => {
        const isSelected = hasSameDurations(durations, config);
        return (
          <PressableScale
            key={name}
            role="radio"
            aria-label={`${name}, ${formatDurations(durations)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(durations)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText
              variant="section"
              colorRole={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {name}
            </AppText>
            <AppText
              isCentered
              variant="small"
              colorRole={isSelected ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {durations.workMin} + {durations.breakMin} min
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
