import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { clampToRange } from '../../domain/common/integerRange';
import { useMeasuredSize } from '../useMeasuredSize';

/** The number of rows kept in view on each side of the dragged one. */
const MARGIN_ROW_COUNT = 2;
const SCROLL_THROTTLE_MS = 16;

interface DragAutoScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollViewProps: ScrollViewProps;
  scrollOffset: SharedValue<number>;
  scrollRowIntoView(rowIndex: number): void;
}

/**
 * Call `scrollRowIntoView` whenever a drag reaches another row. Near an edge, each scroll puts the
 * next row under the pointer, so the list keeps scrolling for as long as the pointer stays there.
 */
export function useDragAutoScroll(rowHeight: number): DragAutoScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const [viewportSize, handleViewportLayout] = useMeasuredSize();
  const viewportHeight = viewportSize?.height ?? Infinity;

  const scrollRowIntoView = useCallback(
    (rowIndex: number) => {
      const offset = scrollOffset.get();
      const nextOffset = clampToRange(offset, {
        min: (rowIndex + 1 + MARGIN_ROW_COUNT) * rowHeight - viewportHeight,
        max: Math.max(0, rowIndex - MARGIN_ROW_COUNT) * rowHeight,
      });
      if (nextOffset !== offset) {
        scrollViewRef.current?.scrollTo({ y: nextOffset, animated: true });
      }
    },
    [scrollViewRef, scrollOffset, rowHeight, viewportHeight],
  );

  return {
    scrollViewRef,
    scrollViewProps: {
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onLayout: handleViewportLayout,
      onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
    },
    scrollOffset,
    scrollRowIntoView,
  };
}
