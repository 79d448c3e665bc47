import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppSheet } from '../components/apps/AppSheet';
import { DrawerList } from '../components/apps/DrawerList';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { useAppSheetTarget } from '../hooks/apps/useAppSheetTarget';
import { useCloseDrawerGesture } from '../hooks/apps/useCloseDrawerGesture';
import { useDrawer } from '../hooks/apps/useDrawer';
import { SIZES, SPACING } from '../theme/tokens';

export function DrawerScreen(): ReactElement {
  const drawer = useDrawer();
  const closeGesture = useCloseDrawerGesture();
  const { sheetApp, openSheet, closeSheet } = useAppSheetTarget();
  return (
    <Screen>
      <GestureDetector gesture={closeGesture}>
        <View collapsable={false} style={styles.search}>
          <SearchField
            autoFocus
            label="Search apps"
            query={drawer.query}
            submitBehavior="submit"
            onChangeQuery={drawer.setQuery}
            onSubmitEditing={drawer.openFirstResult}
          />
        </View>
      </GestureDetector>
      <DrawerList drawer={drawer} onOpenSheet={openSheet} />
      {sheetApp && <AppSheet app={sheetApp} favorites={drawer.favorites} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.md },
});
