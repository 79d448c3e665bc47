import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { WIDGET_ROW_HEIGHT, WIDGET_TEXT_PROPS } from '../common/widgetRow';

export function HabitsWidgetEmptyRow(): ReactElement {
  const navigation = useAppNavigation();
  const hasFailed = useStore(useRuntime().stores.habits, (state) => state.status === 'failed');
  return (
    <PressableScale onPress={() => navigation.navigate('Habits')} style={styles.row}>
      <Icon name="leaf-outline" colorRole="accent" />
      <AppText {...WIDGET_TEXT_PROPS} style={styles.text}>
        {hasFailed ? 'Your habits didn’t load' : 'No habits scheduled today'}
      </AppText>
      <Icon name="chevron-forward" size={SIZES.iconSmall} colorRole="secondaryText" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { height: WIDGET_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
