import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** Anchoring would scroll after a row that a search, an edit or a new date has moved. */
const NO_SCROLL_ANCHOR = { disabled: true };

/**
 * A layout event can arrive after the data has shrunk, and FlashList throws for an index that no
 * longer exists. So the event goes to the cell's current handler, or nowhere once it has unmounted.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

interface AppFlashListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function AppFlashList<Item>(props: AppFlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
