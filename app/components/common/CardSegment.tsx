import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a list card, for a virtualized list whose rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {/* The divider replaces the top border, so the first row is as tall as the others. */}
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0, overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    // Segments overlap, because at a fractional pixel offset the background shows between them.
    marginBottom: -1,
    paddingBottom: 1,
  },
});
