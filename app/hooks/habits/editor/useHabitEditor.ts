import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type HabitDraftErrors, validateHabitDraft } from '../../../domain/habits/habitDraft';
import type { HabitFields } from '../../../domain/habits/habitEdits';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';
import { type HabitDraftControl, useHabitDraft } from './useHabitDraft';

interface HabitEditor extends HabitDraftControl, DiscardGuard {
  /** Empty until the first attempt to save. From then on it follows the input. */
  errors: HabitDraftErrors;
  saveHabit(): void;
}

/** Edits the habit with `habitId`, or creates one if `habitId` is undefined. */
export function useHabitEditor(
  habitId: string | undefined,
  onInvalid: (errors: HabitDraftErrors) => void,
): HabitEditor {
  const { habitActions, settings, snackbar } = useRuntime().stores;
  const { formatNumber, volumeUnit } = useLocale();
  const draftControl = useHabitDraft(habitId);
  const { draft, changes } = draftControl;
  const discardGuard = useDiscardGuard(habitId, changes);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = validateHabitDraft(draft, formatNumber);

  function saveFields(fields: HabitFields): void {
    const result =
      habitId === undefined
        ? habitActions.createHabit(fields)
        : habitActions.editHabit(habitId, fields);
    if (!result.isApplied) {
      snackbar.showMessage({ text: result.message });
      return;
    }
    if (draft.glassSize && draft.glassSize.unit !== volumeUnit) {
      settings.changeSettings({ volumeUnit: draft.glassSize.unit });
    }
    discardGuard.closeEditor();
  }

  function saveHabit(): void {
    // The second tap of a double tap can arrive before the screen unmounts.
    if (discardGuard.isClosing()) {
      return;
    }
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (validation.isValid) {
      saveFields(validation.fields);
    } else {
      onInvalid(validation.errors);
    }
  }

  const errors = hasSubmitted && !validation.isValid ? validation.errors : {};
  return { ...draftControl, ...discardGuard, errors, saveHabit };
}
