import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clampToRange, type IntegerRange } from '../../domain/common/integerRange';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const BUTTON_SIZE = 44;
const INPUT_WIDTH = 58;

interface StepperProps {
  label: string;
  subtitle?: string;
  /** The text as typed. The form validates it, so invalid input is kept. */
  text: string;
  range: IntegerRange;
  step?: number;
  inputMode?: 'numeric' | 'decimal';
  error?: string;
  onChangeText(text: string): void;
}

/** A row of a `ListCard` with a number that can be stepped or typed. */
export function Stepper({
  label,
  subtitle,
  text,
  range,
  step = 1,
  inputMode = 'numeric',
  error,
  onChangeText,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const value = Number.parseInt(text, 10) || 0;

  function changeValueBy(delta: number): void {
    onChangeText(String(clampToRange(value + delta, range)));
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${label}`}
        size={BUTTON_SIZE}
        isDisabled={value <= range.min}
        onPress={() => changeValueBy(-step)}
        style={styles.button}
      />
      <AppTextInput
        selectTextOnFocus
        accessibilityLabel={label}
        variant="large"
        inputMode={inputMode}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${label}`}
        size={BUTTON_SIZE}
        isDisabled={value >= range.max}
        onPress={() => changeValueBy(step)}
        style={styles.button}
      />
    </View>
  );

  return (
    <View style={error !== undefined && styles.invalid}>
      <ListRow title={label} subtitle={subtitle} trailing={controls} />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: RADII.cell, backgroundColor: colors.surface },
  input: { textAlign: 'center' },
  invalid: { paddingBottom: SPACING.sm },
}));
