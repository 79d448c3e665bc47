import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../hooks/useSettings';
import { BUILT_IN_SCREENS } from '../../navigation/builtInScreens';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { FloatingToolbar } from '../common/FloatingToolbar';
import { IconButton } from '../common/IconButton';

export function HomeToolbar(): ReactElement | null {
  const navigation = useAppNavigation();
  const isVisible = useSettings((settings) => settings.isToolbarVisible);
  if (!isVisible) {
    return null;
  }
  return (
    <FloatingToolbar>
      {BUILT_IN_SCREENS.map(({ route, icon }) => (
        <IconButton
          key={route}
          icon={icon}
          accessibilityLabel={route}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <IconButton
        icon="search"
        accessibilityLabel="Apps"
        variant="filled"
        onPress={() => navigation.navigate('Drawer')}
        style={styles.appsButton}
      />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  appsButton: { width: 64, marginLeft: SPACING.xs },
});
