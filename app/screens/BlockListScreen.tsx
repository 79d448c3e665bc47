import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockingOffNotice } from '../components/blocking/BlockingOffNotice';
import { BlockListEmptyState } from '../components/blocking/BlockListEmptyState';
import { BlockListRow } from '../components/blocking/BlockListRow';
import { AppFlashList } from '../components/common/AppFlashList';
import { CardSegment } from '../components/common/CardSegment';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import type { BlockListApp } from '../domain/blocking/blockList';
import { useBlockListPicker } from '../hooks/blocking/useBlockListPicker';
import { SIZES, SPACING } from '../theme/tokens';

export function BlockListScreen(): ReactElement {
  const { query, setQuery, matchingApps, status, selectedCount } = useBlockListPicker();
  const listRef = useRef<FlashListRef<BlockListApp>>(null);
  const detail = selectedCount > 0 ? `${selectedCount} selected` : undefined;

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen
      header={<Header title="Block list" detail={detail} />}
      footer={selectedCount > 0 && <BlockingOffNotice />}
    >
      <View style={styles.search}>
        <SearchField label="Search apps" query={query} onChangeQuery={changeQuery} />
      </View>
      <AppFlashList
        ref={listRef}
        data={matchingApps}
        keyExtractor={(app) => app.packageName}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlockListEmptyState status={status} onClearQuery={() => changeQuery('')} />
        }
        renderItem={({ item: app, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingApps.length - 1}>
            <BlockListRow app={app} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xl },
});
