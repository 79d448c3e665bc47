import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDueDate } from '../../domain/tasks/taskText';
import type { DateKey } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useLocale';
import type { ColorRole } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICON_SIZE = 12;

function getColorRole(dueDate: DateKey, today: DateKey): ColorRole {
  if (dueDate < today) {
    return 'error';
  }
  return dueDate === today ? 'accent' : 'secondaryText';
}

export function DueDateLabel({
  dueDate,
  today,
}: {
  dueDate: DateKey;
  today: DateKey;
}): ReactElement {
  const locale = useLocale();
  const colorRole = getColorRole(dueDate, today);
  return (
    <View style={styles.label}>
      <Icon name="calendar-clear-outline" size={ICON_SIZE} colorRole={colorRole} />
      <AppText variant="captionStrong" colorRole={colorRole}>
        {describeDueDate(dueDate, today, locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
