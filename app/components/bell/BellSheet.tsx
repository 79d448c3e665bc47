import type { ReactElement } from 'react';
import type { BellItems } from '../../domain/bell/bellItems';
import { useToday } from '../../hooks/useSystemState';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { BellItemList } from './BellItemList';

interface BellSheetProps {
  items: BellItems;
  onClearAll(): void;
  onClose(): void;
}

export function BellSheet({ items, onClearAll, onClose }: BellSheetProps): ReactElement {
  const today = useToday();
  return (
    <Sheet
      title="Needs attention"
      action={<TextButton label="Clear all" onPress={onClearAll} />}
      onClose={onClose}
    >
      {/* The key discards the previous day's retained rows at midnight. */}
      <BellItemList key={today} items={items} onClose={onClose} />
    </Sheet>
  );
}
