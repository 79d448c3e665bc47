import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MAX_HABIT_COUNT } from '../../domain/habits/habit';
import { createHabitRefusal } from '../../domain/habits/habitRefusal';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { FloatingToolbar } from '../common/FloatingToolbar';
import { IconButton } from '../common/IconButton';

export function HabitsToolbar(): ReactElement {
  const navigation = useAppNavigation();
  const { habits, snackbar } = useRuntime().stores;
  const habitCount = useStore(habits, (state) => state.data.length);

  function openEditor(): void {
    if (habitCount >= MAX_HABIT_COUNT) {
      snackbar.showMessage({ text: createHabitRefusal('habitLimit').message });
    } else {
      navigation.navigate('HabitEditor');
    }
  }

  return (
    <FloatingToolbar>
      {habitCount > 1 && (
        <IconButton
          icon="swap-vertical-outline"
          accessibilityLabel="Reorder habits"
          onPress={() => navigation.navigate('HabitOrder')}
          style={styles.reorderButton}
        />
      )}
      <Button label="New habit" icon="add" onPress={openEditor} style={styles.newButton} />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  reorderButton: { marginRight: SPACING.xs },
  newButton: { minHeight: SIZES.touchTarget, paddingRight: SPACING.xl },
});
