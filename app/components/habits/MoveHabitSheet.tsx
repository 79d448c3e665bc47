import { type ReactElement, useState } from 'react';
import { createIntegerSchema, parseIntegerText } from '../../domain/common/integerRange';
import type { Habit } from '../../domain/habits/habit';
import type { MoveHabit } from '../../hooks/habits/useHabitOrder';
import { useLocale } from '../../hooks/useLocale';
import { ButtonRow } from '../common/ButtonRow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

interface MoveHabitSheetProps {
  habit: Habit;
  index: number;
  habitCount: number;
  onMove: MoveHabit;
  onClose(): void;
}

/** Moves a habit any distance without dragging. */
export function MoveHabitSheet({
  habit,
  index,
  habitCount,
  onMove,
  onClose,
}: MoveHabitSheetProps): ReactElement {
  const { formatNumber } = useLocale();
  const [positionText, setPositionText] = useState(String(index + 1));
  const [error, setError] = useState<string>();
  const range = { min: 1, max: habitCount };

  function moveToIndex(toIndex: number): void {
    onMove(habit, toIndex);
    onClose();
  }

  function changePositionText(text: string): void {
    setPositionText(text);
    setError(undefined);
  }

  function moveToTypedPosition(): void {
    const message = `Choose a position between 1 and ${formatNumber(habitCount)}.`;
    const result = createIntegerSchema(range, message).safeParse(parseIntegerText(positionText));
    if (result.success) {
      moveToIndex(result.data - 1);
    } else {
      setError(message);
    }
  }

  return (
    <Sheet title={habit.name} onClose={onClose}>
      <ListCard>
        <ListRow icon="arrow-up" title="Move to top" onPress={() => moveToIndex(0)} />
        <ListRow
          icon="arrow-down"
          title="Move to bottom"
          onPress={() => moveToIndex(habitCount - 1)}
        />
        <Stepper
          label="Position"
          subtitle={`1 to ${formatNumber(habitCount)}`}
          text={positionText}
          range={range}
          error={error}
          onChangeText={changePositionText}
        />
      </ListCard>
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onClose }}
        primary={{ label: 'Move', onPress: moveToTypedPosition }}
      />
    </Sheet>
  );
}
