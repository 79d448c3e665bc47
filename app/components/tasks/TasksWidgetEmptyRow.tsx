import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { WIDGET_ROW_HEIGHT, WIDGET_TEXT_PROPS } from '../common/widgetRow';

export function TasksWidgetEmptyRow(): ReactElement {
  const navigation = useAppNavigation();
  const hasFailed = useStore(useRuntime().stores.tasks, (state) => state.status === 'failed');
  return (
    <PressableScale
      onPress={() => navigation.navigate('Tasks', { shouldFocusInput: !hasFailed })}
      style={styles.row}
    >
      <Icon name={hasFailed ? 'alert-circle-outline' : 'add'} colorRole="accent" />
      <AppText {...WIDGET_TEXT_PROPS} colorRole="secondaryText">
        {hasFailed ? 'Your tasks didn’t load' : 'Add a task'}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { height: WIDGET_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
