import { type NavigationAction, StackActions, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { HabitDraftChanges } from '../../../domain/habits/habitDraft';
import { useAppNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/runtimeContext';

export interface DiscardGuard {
  isConfirmingDiscard: boolean;
  cancelDiscard(): void;
  /** Pops `screenCount` screens without a confirmation. */
  closeEditor(screenCount?: number): void;
  /** True as soon as `closeEditor` has been called, before the next render. */
  isClosing(): boolean;
}

/** Asks before unsaved `changes` are lost. A Home press is never blocked, so it caches them. */
export function useDiscardGuard(
  habitId: string | undefined,
  changes: HabitDraftChanges,
): DiscardGuard {
  const navigation = useAppNavigation();
  const { habitDraftCache } = useRuntime().stores;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosingRef = useRef(false);

  function handleRemove(action: NavigationAction): void {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else if (action.type === 'POP_TO_TOP') {
      habitDraftCache.set(habitId, changes);
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    }
  }

  function closeEditor(screenCount = 1): void {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.dispatch(StackActions.pop(screenCount));
    }
  }

  usePreventRemove(Object.keys(changes).length > 0, ({ data }) => handleRemove(data.action));

  return {
    isConfirmingDiscard,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    closeEditor,
    isClosing: () => isClosingRef.current,
  };
}
