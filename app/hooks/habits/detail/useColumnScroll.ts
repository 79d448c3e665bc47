import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import type { IntegerRange } from '../../../domain/common/integerRange';
import { useMeasuredSize } from '../../useMeasuredSize';

const SCROLL_THROTTLE_MS = 16;

interface ColumnScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollViewProps: ScrollViewProps;
  visibleColumnRange: IntegerRange;
  handleContainerLayout(event: LayoutChangeEvent): void;
}

/** Sizes and snaps a horizontal scroll view to whole columns, and opens it at the last one. */
export function useColumnScroll(columnCount: number, columnWidth: number): ColumnScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [containerSize, handleContainerLayout] = useMeasuredSize();
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);
  const containerWidth = containerSize?.width ?? Infinity;
  const visibleColumnCount = Math.min(columnCount, Math.floor(containerWidth / columnWidth));

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return {
    scrollViewRef,
    scrollViewProps: {
      horizontal: true,
      snapToInterval: columnWidth,
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      style: { maxWidth: visibleColumnCount * columnWidth },
      onLayout: scrollToEnd,
      onContentSizeChange: scrollToEnd,
      onScroll: ({ nativeEvent }) =>
        setFirstColumnIndex(Math.round(nativeEvent.contentOffset.x / columnWidth)),
    },
    visibleColumnRange: { min: firstColumnIndex, max: firstColumnIndex + visibleColumnCount - 1 },
    handleContainerLayout,
  };
}
