import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Drawer } from '../../hooks/apps/useDrawer';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { DrawerLinkRow } from './DrawerLinkRow';

export function DrawerFooter({ drawer }: { drawer: Drawer }): ReactElement | null {
  const { rows, screens, status, isSearching, openScreen } = drawer;
  const navigation = useAppNavigation();
  const hasHiddenAppsRow = !isSearching && (status === 'ready' || rows.length > 0);

  function openHiddenApps(): void {
    Keyboard.dismiss();
    navigation.navigate('HiddenApps');
  }

  if (screens.length === 0 && !hasHiddenAppsRow) {
    return null;
  }
  return (
    <View>
      {rows.length > 0 && (
        <View style={[styles.divider, !isSearching && styles.besideLetterIndex]}>
          <Divider />
        </View>
      )}
      {screens.map((screen) => (
        <DrawerLinkRow
          key={screen.route}
          icon={screen.icon}
          label={screen.route}
          tag="Tarn"
          onPress={() => openScreen(screen)}
        />
      ))}
      {hasHiddenAppsRow && (
        <DrawerLinkRow icon="eye-off-outline" label="Hidden apps" onPress={openHiddenApps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: SPACING.sm },
  besideLetterIndex: { marginRight: SPACING.xxl },
});
