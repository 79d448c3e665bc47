import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { FloatingToolbar } from '../common/FloatingToolbar';
import { IconButton } from '../common/IconButton';

export function HomeToolbar(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FloatingToolbar>
      <IconButton
        icon="leaf-outline"
        accessibilityLabel="Habits"
        onPress={() => navigation.navigate('Habits')}
      />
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
