import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { getAppKey } from '../domain/apps/installedApp';
import { useDrawer } from '../hooks/apps/useDrawer';
import { useLaunchApp } from '../hooks/apps/useLaunchApp';
import { SIZES, SPACING } from '../theme/tokens';

export function DrawerScreen(): ReactElement {
  const { query, setQuery, apps } = useDrawer();
  const launchApp = useLaunchApp();
  return (
    <Screen>
      <View style={styles.search}>
        <SearchField autoFocus label="Search apps" query={query} onChangeQuery={setQuery} />
      </View>
      <FlashList
        data={apps}
        keyExtractor={getAppKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: app }) => <ListRow title={app.label} onPress={() => launchApp(app)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.md },
  list: { paddingHorizontal: SPACING.xxl },
});
