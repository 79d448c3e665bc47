import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import type { UsagePeriod } from '../../domain/usage/usagePeriod';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { BAR_CHART_HEIGHT } from '../common/BarChart';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ProgressBar } from '../common/ProgressBar';
import { COLLAPSED_ROW_COUNT, usageLayout } from './usageLayout';

interface SkeletonLineProps {
  variant: TextVariant;
  width: DimensionValue;
}

/** A blank text, so that its height follows the font scale like the text that replaces it. */
function SkeletonLine({ variant, width }: SkeletonLineProps): ReactElement {
  return (
    <AppText variant={variant} style={[useStyles().line, { width }]}>
      &nbsp;
    </AppText>
  );
}

export function UsageSkeleton({ period }: { period: UsagePeriod }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading screen time" style={styles.cards}>
      <Card style={usageLayout.chartCard}>
        <View>
          <View style={usageLayout.titleRow}>
            <SkeletonLine variant="smallStrong" width="30%" />
          </View>
          <SkeletonLine variant="figure" width="60%" />
          <SkeletonLine variant="small" width="50%" />
        </View>
        <View style={styles.chart} />
      </Card>
      <ListCard>
        {Array.from({ length: COLLAPSED_ROW_COUNT }, (_, index) => (
          <View key={index} style={usageLayout.appRow}>
            <View>
              <SkeletonLine variant="bodyStrong" width="45%" />
              {period === 'month' && <SkeletonLine variant="small" width="60%" />}
            </View>
            <ProgressBar value={0} max={1} color={colors.accent} />
          </View>
        ))}
        <View style={styles.lastRow}>
          <SkeletonLine variant="body" width="35%" />
        </View>
      </ListCard>
      {period === 'month' && (
        <View style={usageLayout.note}>
          <SkeletonLine variant="caption" width="70%" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: SPACING.md },
  line: { borderRadius: RADII.bar, backgroundColor: colors.surface, transform: [{ scaleY: 0.75 }] },
  chart: { height: BAR_CHART_HEIGHT, borderRadius: RADII.cell, backgroundColor: colors.surface },
  lastRow: { minHeight: SIZES.row, justifyContent: 'center' },
}));
