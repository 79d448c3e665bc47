import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { normalizeDigits } from '../../domain/common/digits';
import { clampToRange, type IntegerRange } from '../../domain/common/integerRange';
import { createThemedStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { FieldRow } from './FieldRow';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 44;
const INPUT_WIDTH = 58;

/** The size of the controls at font scale 1, for neighboring rows to align with. */
export const STEPPER_SIZE = { width: 2 * BUTTON_SIZE + INPUT_WIDTH, height: BUTTON_SIZE };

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
  const value = Number.parseFloat(normalizeDigits(text).replace(',', '.')) || 0;
  // A typed value between two steps moves to the adjacent step, so 8.5 becomes 8 or 9.
  const previousValue = (Math.ceil(value / step) - 1) * step;
  const nextValue = (Math.floor(value / step) + 1) * step;

  function setValue(newValue: number): void {
    onChangeText(String(clampToRange(newValue, range)));
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${label}`}
        size={BUTTON_SIZE}
        isDisabled={value <= range.min}
        onPress={() => setValue(previousValue)}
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
        onPress={() => setValue(nextValue)}
        style={styles.button}
      />
    </View>
  );

  return <FieldRow title={label} subtitle={subtitle} trailing={controls} error={error} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: RADII.cell, backgroundColor: colors.surface },
  input: { textAlign: 'center' },
}));
