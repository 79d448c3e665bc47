import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import type { DrawerRow } from '../../domain/apps/drawerRows';
import { getAppKey } from '../../domain/apps/installedApp';
import type { Drawer } from '../../hooks/apps/useDrawer';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppFlashList } from '../common/AppFlashList';
import { SNACKBAR_CLEARANCE } from '../common/SnackbarHost';
import { DrawerAppRow } from './DrawerAppRow';
import { DrawerEmptyState } from './DrawerEmptyState';
import { DrawerFooter } from './DrawerFooter';
import { DrawerScrollView } from './DrawerScrollView';
import { LetterIndex } from './LetterIndex';

interface DrawerListProps {
  drawer: Drawer;
  onOpenSheet(app: ListedApp): void;
}

export function DrawerList({ drawer, onOpenSheet }: DrawerListProps): ReactElement {
  const { query, rows, favorites, launchApp } = drawer;
  const listRef = useRef<FlashListRef<DrawerRow>>(null);
  const blockedPackages = useBlockedPackages();
  const letters = rows.flatMap((row) => row.sectionLetter ?? []);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function scrollToLetter(letter: string): void {
    const index = rows.findIndex((row) => row.sectionLetter === letter);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      <AppFlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => getAppKey(row.app)}
        renderItem={({ item: row }) => (
          <DrawerAppRow
            {...row}
            isBlocked={blockedPackages.has(row.app.packageName)}
            hasStar={favorites.includes(row.app)}
            onLaunch={launchApp}
            onOpenSheet={onOpenSheet}
          />
        )}
        renderScrollComponent={DrawerScrollView}
        ListEmptyComponent={<DrawerEmptyState drawer={drawer} />}
        ListFooterComponent={<DrawerFooter drawer={drawer} />}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={styles.content}
      />
      {letters.length > 1 && <LetterIndex letters={letters} onSelect={scrollToLetter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SNACKBAR_CLEARANCE + SPACING.sm },
});
