import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HiddenAppRow } from '../components/apps/HiddenAppRow';
import { AppFlashList } from '../components/common/AppFlashList';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { SNACKBAR_CLEARANCE } from '../components/common/SnackbarHost';
import { getAppKey } from '../domain/apps/installedApp';
import { useAppList } from '../hooks/apps/useAppList';
import type { ScreenProps } from '../navigation/routes';
import { SIZES, SPACING } from '../theme/tokens';

export function HiddenAppsScreen({ navigation }: ScreenProps<'HiddenApps'>): ReactElement {
  const hiddenApps = useAppList().apps.filter((app) => app.isHidden);
  return (
    <Screen header={<Header title="Hidden apps" />}>
      {hiddenApps.length === 0 ? (
        <EmptyState
          icon="eye-off-outline"
          title="No hidden apps"
          message="To keep an app out of sight, touch and hold it, then choose Hide."
          action={{ label: 'Back to apps', variant: 'secondary', onPress: navigation.goBack }}
        />
      ) : (
        <AppFlashList
          data={hiddenApps}
          keyExtractor={getAppKey}
          renderItem={({ item: app }) => <HiddenAppRow app={app} />}
          ListHeaderComponent={
            <AppText colorRole="secondaryText" style={styles.description}>
              These apps stay out of your app list, search and Home. Tap one to open it.
            </AppText>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SIZES.gutter, paddingBottom: SNACKBAR_CLEARANCE + SPACING.md },
  description: { marginBottom: SPACING.sm },
});
