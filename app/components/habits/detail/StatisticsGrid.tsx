import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Statistic } from '../../../domain/habits/habitDetailText';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

export function StatisticsGrid({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {statistics.map(({ title, valueText, unitText }) => (
        <Card
          key={title}
          accessible
          role="group"
          aria-label={`${title}, ${valueText} ${unitText}`}
          variant="surface"
          style={styles.tile}
        >
          <AppText variant="captionStrong" colorRole="secondaryText">
            {title}
          </AppText>
          <View style={styles.quantity}>
            <AppText variant="title">{valueText}</AppText>
            <AppText variant="small" colorRole="secondaryText">
              {unitText}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
