import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Drawer } from '../../hooks/apps/useDrawer';
import { useRuntime } from '../../runtime/runtimeContext';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { drawerRowStyles } from './DrawerAppRow';

const SKELETON_WIDTHS = [132, 76, 108, 156, 92, 120, 68, 144];

/** Replaces the app rows while they load, fail to load or do not match the query. */
export function DrawerEmptyState({ drawer }: { drawer: Drawer }): ReactElement | null {
  const styles = useStyles();
  const { installedApps } = useRuntime().stores;

  if (drawer.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading apps">
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={drawerRowStyles.row}>
            <View style={drawerRowStyles.leading} />
            <View style={[styles.skeleton, { width }]} />
          </View>
        ))}
      </View>
    );
  }
  if (drawer.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your apps could not be listed"
        message="They are still on your phone. Trying again usually helps."
        action={{ label: 'Retry', onPress: () => void installedApps.refresh() }}
      />
    );
  }
  if (!drawer.isSearching || drawer.screens.length > 0) {
    return null;
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No apps found"
      message="Check the spelling. Hidden apps don’t show up in search."
      action={{ label: 'Show all apps', variant: 'secondary', onPress: () => drawer.setQuery('') }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { height: SPACING.lg, borderRadius: RADII.full, backgroundColor: colors.border },
}));
