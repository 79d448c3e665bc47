import type { ReactElement } from 'react';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';
import { AppTextInput } from '../../common/AppTextInput';
import { FieldRow } from '../../common/FieldRow';
import { STEPPER_SIZE } from '../../common/Stepper';
import type { DraftSectionProps } from './draftSectionProps';

export function UnitRow({ draft, errors, onChange }: DraftSectionProps): ReactElement {
  const styles = useStyles();
  const input = (
    <AppTextInput
      selectTextOnFocus
      accessibilityLabel="Unit"
      variant="bodyStrong"
      autoCapitalize="none"
      returnKeyType="done"
      hitSlop={SPACING.xs}
      value={draft.unit}
      onChangeText={(unit) => onChange({ unit })}
      style={styles.input}
    />
  );
  return <FieldRow title="Unit" trailing={input} error={errors.unit} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    width: STEPPER_SIZE.width,
    minHeight: STEPPER_SIZE.height,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.cell,
    backgroundColor: colors.surface,
    textAlign: 'center',
  },
}));
