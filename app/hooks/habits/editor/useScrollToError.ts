import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { HabitDraftErrors } from '../../../domain/habits/habitDraft';

interface ScrollToError {
  scrollViewRef: RefObject<ScrollView | null>;
  handleTargetSectionLayout(event: LayoutChangeEvent): void;
  scrollToFirstError(errors: HabitDraftErrors): void;
}

/** The name is at the top. Every other field that can be invalid is in the target section. */
export function useScrollToError(): ScrollToError {
  const scrollViewRef = useRef<ScrollView>(null);
  const targetSectionOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function handleTargetSectionLayout(event: LayoutChangeEvent): void {
    targetSectionOffsetRef.current = event.nativeEvent.layout.y;
  }

  function scrollToFirstError(errors: HabitDraftErrors): void {
    const offset = errors.name === undefined ? targetSectionOffsetRef.current : 0;
    scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return { scrollViewRef, handleTargetSectionLayout, scrollToFirstError };
}
