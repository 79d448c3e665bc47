import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../theme/tokens';
import { PressableScale } from '../../common/PressableScale';

const COLUMN_COUNT = 6;

interface SquareOptionPickerProps<Id extends string> {
  accessibilityLabel: string;
  optionIds: readonly Id[];
  selectedId: Id;
  getLabel(id: Id): string;
  renderOption(id: Id, isSelected: boolean): ReactElement;
  onSelect(id: Id): void;
}

/** A single choice among square options, in rows of six. */
export function SquareOptionPicker<Id extends string>({
  accessibilityLabel,
  optionIds,
  selectedId,
  getLabel,
  renderOption,
  onSelect,
}: SquareOptionPickerProps<Id>): ReactElement {
  const rows = Array.from({ length: Math.ceil(optionIds.length / COLUMN_COUNT) }, (_, rowIndex) =>
    optionIds.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {rows.map((rowIds) => (
        <View key={rowIds[0]} style={styles.row}>
          {rowIds.map((id) => (
            <PressableScale
              key={id}
              role="radio"
              aria-label={getLabel(id)}
              aria-checked={id === selectedId}
              onPress={() => onSelect(id)}
              style={styles.option}
            >
              {renderOption(id, id === selectedId)}
            </PressableScale>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
