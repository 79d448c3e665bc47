import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLASS_SIZE_ML_RANGE } from '../../../domain/habits/habit';
import { convertGlassSizeDraft, type GlassSizeDraft } from '../../../domain/habits/habitDraft';
import { formatVolume, VOLUME_UNIT_LABELS } from '../../../domain/habits/volume';
import { useLocale } from '../../../hooks/useLocale';
import { AppText } from '../../common/AppText';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Stepper, STEPPER_SIZE } from '../../common/Stepper';

/** The fl oz range holds the whole numbers within `GLASS_SIZE_ML_RANGE`. */
const STEPPER_PROPS_BY_UNIT = {
  ml: { range: GLASS_SIZE_ML_RANGE, step: 50, inputMode: 'numeric' },
  flOz: { range: { min: 2, max: 33 }, step: 1, inputMode: 'decimal' },
} as const;

const UNIT_OPTIONS = [
  { value: 'ml', label: VOLUME_UNIT_LABELS.ml },
  { value: 'flOz', label: VOLUME_UNIT_LABELS.flOz },
] as const;

interface GlassSizeCardProps {
  glassSize: GlassSizeDraft;
  /** null while the target or the glass size is invalid. */
  dailyVolumeMl: number | null;
  error: string | undefined;
  onChange(glassSize: GlassSizeDraft): void;
}

export function GlassSizeCard({
  glassSize,
  dailyVolumeMl,
  error,
  onChange,
}: GlassSizeCardProps): ReactElement {
  const { formatNumber } = useLocale();
  const unitControl = (
    <View style={styles.unitControl}>
      <SegmentedControl
        accessibilityLabel="Volume unit"
        options={UNIT_OPTIONS}
        selectedValue={glassSize.unit}
        onSelect={(unit) => onChange(convertGlassSizeDraft(glassSize, unit))}
      />
    </View>
  );
  const dailyVolume = (
    <AppText variant="section" accessibilityLiveRegion="polite">
      {dailyVolumeMl === null ? '–' : formatVolume(dailyVolumeMl, glassSize.unit, formatNumber)}
    </AppText>
  );
  return (
    <ListCard>
      <Stepper
        {...STEPPER_PROPS_BY_UNIT[glassSize.unit]}
        label="Glass size"
        subtitle={`in ${VOLUME_UNIT_LABELS[glassSize.unit]}`}
        text={glassSize.text}
        error={error}
        onChangeText={(text) => onChange({ ...glassSize, text })}
      />
      <ListRow title="Measure in" trailing={unitControl} />
      <ListRow title="Daily volume" trailing={dailyVolume} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: STEPPER_SIZE.width },
});
