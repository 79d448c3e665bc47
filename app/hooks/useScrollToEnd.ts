import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';

interface ScrollToEndProps {
  ref: RefObject<ScrollView | null>;
  onContentSizeChange(): void;
}

/** Returns props that scroll a view to its end when its content resizes while `isEnabled`. */
export function useScrollToEnd(isEnabled: boolean): ScrollToEndProps {
  const ref = useRef<ScrollView>(null);

  function handleContentSizeChange(): void {
    if (isEnabled) {
      ref.current?.scrollToEnd();
    }
  }

  return { ref, onContentSizeChange: handleContentSizeChange };
}
