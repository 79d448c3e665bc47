import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UsageSelection } from '../../domain/usage/usageSelection';
import { formatCoverageNote } from '../../domain/usage/usageText';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { usageLayout } from './usageLayout';

/** Renders nothing if every figure of `selection` is complete. */
export function UsageCoverageNote({
  selection,
}: {
  selection: UsageSelection;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const noteText = formatCoverageNote(selection, locale);
  if (noteText === null) {
    return null;
  }
  return (
    <View style={usageLayout.note}>
      <AppText variant="caption" colorRole="secondaryText" style={styles.text}>
        {noteText}
      </AppText>
      <IconButton
        icon="help-circle-outline"
        accessibilityLabel="Open the screen time guide"
        onPress={() => navigation.navigate('GuideTopic', { topicId: 'screenTime' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
