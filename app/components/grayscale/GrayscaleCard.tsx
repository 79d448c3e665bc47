import type { ReactElement } from 'react';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function GrayscaleCard(): ReactElement {
  return (
    <ListCard>
      <ListRow icon="contrast" title="Grayscale" />
    </ListCard>
  );
}
