import type { ReactElement } from 'react';

export function SnapshotOffer(): ReactElement | null {
  return null;
}
