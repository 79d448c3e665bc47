import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { DAILY_TARGET_RANGE } from '../../../domain/habits/habit';
import { getDraftDailyVolumeMl } from '../../../domain/habits/habitDraft';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { ListCard } from '../../common/ListCard';
import { SectionTitle } from '../../common/SectionTitle';
import { Stepper } from '../../common/Stepper';
import { WeekdayPicker } from '../../common/WeekdayPicker';
import type { DraftSectionProps } from './draftSectionProps';
import { GlassSizeCard } from './GlassSizeCard';
import { UnitRow } from './UnitRow';

interface TargetSectionProps extends DraftSectionProps {
  isNewHabit: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function TargetSection({
  draft,
  errors,
  isNewHabit,
  onChange,
  onLayout,
}: TargetSectionProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <SectionTitle title="Daily target" />
      <ListCard>
        <Stepper
          label="Amount"
          text={draft.dailyTarget}
          range={DAILY_TARGET_RANGE}
          error={errors.dailyTarget}
          onChangeText={(dailyTarget) => onChange({ dailyTarget })}
        />
        <UnitRow draft={draft} errors={errors} onChange={onChange} />
      </ListCard>
      {draft.glassSize && (
        <GlassSizeCard
          glassSize={draft.glassSize}
          dailyVolumeMl={getDraftDailyVolumeMl(draft)}
          error={errors.glassSize}
          onChange={(glassSize) => onChange({ glassSize })}
        />
      )}
      <WeekdayPicker
        weekdays={draft.weekdays}
        error={errors.weekdays}
        onChange={(weekdays) => onChange({ weekdays })}
      />
      {!isNewHabit && (
        <AppText variant="small" colorRole="secondaryText">
          A new target or new weekdays apply from today. Earlier days stay as they were.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
