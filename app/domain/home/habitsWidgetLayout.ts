/** The "+2 more" button is as wide as two ring buttons. */
const MORE_BUTTON_SLOT_COUNT = 2;

interface HabitsWidgetLayout<Item> {
  rowItems: Item[];
  /** The items that share the last row as ring buttons. */
  overflowItems: Item[];
}

/** Gives each item a row. If `rowCount` is too low, the last row is left for the overflow. */
export function getHabitsWidgetLayout<Item>(
  items: Item[],
  rowCount: number,
): HabitsWidgetLayout<Item> {
  const fullRowCount = items.length <= rowCount ? items.length : Math.max(0, rowCount - 1);
  return { rowItems: items.slice(0, fullRowCount), overflowItems: items.slice(fullRowCount) };
}

/** Returns how many of `itemCount` ring buttons fit in a row of `slotCount` slots. */
export function countVisibleRings(itemCount: number, slotCount: number): number {
  return itemCount <= slotCount ? itemCount : Math.max(0, slotCount - MORE_BUTTON_SLOT_COUNT);
}
