import { useState } from 'react';
import type { BellItem } from '../../domain/bell/bellItems';

/**
 * Returns every item seen since the caller mounted, in order of appearance. A resolved item keeps
 * its row, so that a repeated tap cannot hit the next row's button.
 */
export function useRetainedItems<Item extends BellItem>(items: Item[]): Item[] {
  const [seenItems, setSeenItems] = useState(items);
  const itemsByKey = new Map([...seenItems, ...items].map((item) => [item.key, item]));
  const retainedItems = [...itemsByKey.values()];
  if (retainedItems.length > seenItems.length) {
    setSeenItems(retainedItems);
  }
  return retainedItems;
}
