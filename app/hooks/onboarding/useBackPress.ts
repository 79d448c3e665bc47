import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';

/** Replaces the navigator's handling of Android's Back while the calling screen is focused. */
export function useBackPress(onBack: () => void): void {
  const { systemNavigation } = useRuntime().services;
  useFocusEffect(
    useCallback(
      () =>
        systemNavigation.subscribeToBackPress(() => {
          onBack();
          return true;
        }),
      [systemNavigation, onBack],
    ),
  );
}
