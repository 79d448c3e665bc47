import type { ReactElement } from 'react';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

export function DataSection(): ReactElement {
  return (
    <>
      <SectionTitle title="Your data" />
      <ListCard>
        <ListRow icon="download-outline" title="Back up" />
        <ListRow icon="refresh-outline" title="Restore" />
        <ListRow icon="grid-outline" title="Export habit history" />
        <ListRow icon="trash-outline" title="Reset" colorRole="error" />
      </ListCard>
    </>
  );
}
