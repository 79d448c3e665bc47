import { type ComponentType, Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BellItem, BellItems } from '../../domain/bell/bellItems';
import { useRetainedItems } from '../../hooks/bell/useRetainedItems';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { BellFocusRow } from './BellFocusRow';
import { BellHabitRow } from './BellHabitRow';
import type { BellItemRowProps } from './BellRow';
import { BellTaskRow } from './BellTaskRow';

/** Further items share one row that opens their screen, so the sheet's size is bounded. */
const MAX_ROWS_PER_GROUP = 10;

interface BellItemListProps {
  items: BellItems;
  onClose(): void;
}

export function BellItemList({ items, onClose }: BellItemListProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber } = useLocale();
  const habitItems = useRetainedItems(items.habitItems);
  const taskItems = useRetainedItems(items.taskItems);

  function renderGroup<Item extends BellItem>(
    groupItems: Item[],
    Row: ComponentType<BellItemRowProps<Item>>,
    routeName: 'Focus' | 'Habits' | 'Tasks',
  ): ReactElement[] {
    const itemRows = groupItems
      .slice(0, MAX_ROWS_PER_GROUP)
      .map((item) => <Row key={item.key} item={item} onClose={onClose} />);
    const overflowCount = groupItems.length - itemRows.length;
    if (overflowCount === 0) {
      return itemRows;
    }

    function openScreen(): void {
      onClose();
      navigation.navigate(routeName);
    }

    const title = `${formatNumber(overflowCount)} more in ${routeName}`;
    return [...itemRows, <ListRow key={routeName} hasChevron title={title} onPress={openScreen} />];
  }

  const rows = [
    ...renderGroup(items.focusItems, BellFocusRow, 'Focus'),
    ...renderGroup(habitItems, BellHabitRow, 'Habits'),
    ...renderGroup(taskItems, BellTaskRow, 'Tasks'),
  ];
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
