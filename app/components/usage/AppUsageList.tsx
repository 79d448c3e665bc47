import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSelectedSummary, type UsageSelection } from '../../domain/usage/usageSelection';
import { useDisplayNames } from '../../hooks/usage/useDisplayNames';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppFlashList } from '../common/AppFlashList';
import { CardSegment } from '../common/CardSegment';
import { AppUsageListFooter } from './AppUsageListFooter';
import { AppUsageRow } from './AppUsageRow';
import { COLLAPSED_ROW_COUNT } from './usageLayout';

interface AppUsageListProps {
  /** Undefined renders only `header` and `footer`. */
  selection: UsageSelection | undefined;
  header: ReactNode;
  footer: ReactNode;
}

/** The screen's scroll container, because an expanded list can have hundreds of rows. */
export function AppUsageList({ selection, header, footer }: AppUsageListProps): ReactElement {
  const displayNames = useDisplayNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const records = selection ? getSelectedSummary(selection).records : [];
  const isExpandable = records.length > COLLAPSED_ROW_COUNT;

  return (
    <AppFlashList
      data={isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT)}
      keyExtractor={(record) => record.packageName}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[styles.header, selection && styles.headerAboveRows]}>{header}</View>
      }
      renderItem={({ item: record, index }) => (
        <CardSegment isFirst={index === 0} isLast={!isExpandable && index === records.length - 1}>
          {selection && (
            <AppUsageRow
              name={displayNames.get(record.packageName) ?? record.label}
              record={record}
              selection={selection}
            />
          )}
        </CardSegment>
      )}
      ListFooterComponent={
        <>
          {selection && (
            <AppUsageListFooter
              appCount={records.length}
              isExpanded={isExpanded}
              onToggle={() => setIsExpanded(!isExpanded)}
            />
          )}
          <View style={styles.footer}>{footer}</View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  headerAboveRows: { paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
