import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconBadge } from '../../common/IconBadge';

interface EmptyHistoryCardProps {
  /** The daily target with its unit, such as "10 pages". */
  targetText: string;
  color: string;
}

export function EmptyHistoryCard({ targetText, color }: EmptyHistoryCardProps): ReactElement {
  return (
    <Card variant="surface" style={styles.card}>
      <IconBadge icon="flame-outline" color={color} />
      <View style={styles.text}>
        <AppText role="heading" variant="section">
          Start your streak
        </AppText>
        <AppText variant="small" colorRole="secondaryText">
          {`Reach ${targetText} for day one. Already started? Tap a day below to fill it in.`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
