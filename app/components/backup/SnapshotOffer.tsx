import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDataActions } from '../../hooks/backup/useDataActions';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconBadge } from '../common/IconBadge';
import { DataActionSheet } from './DataActionSheet';

/** Renders nothing unless storage was found empty or damaged, and a snapshot exists. */
export function SnapshotOffer(): ReactElement | null {
  const { dailySnapshot } = useRuntime();
  const isOffered = useStore(dailySnapshot, (state) => state.isOffered);
  const { colors } = useTheme();
  const actions = useDataActions(dailySnapshot.closeOffer);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (!isOffered) {
    return null;
  }
  return (
    <>
      <Card aria-live="polite" style={styles.card}>
        <View style={styles.summary}>
          <IconBadge icon="shield-checkmark-outline" color={colors.accent} />
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong">
              Get your data back
            </AppText>
            <AppText variant="small" colorRole="secondaryText">
              Some of your data was lost or damaged, but Tarn kept a safety copy on this phone.
            </AppText>
          </View>
        </View>
        <ButtonRow
          secondary={{
            label: 'Discard',
            accessibilityLabel: 'Discard safety copy',
            isCompact: true,
            onPress: () => setIsConfirmingDiscard(true),
          }}
          primary={{
            label: 'Restore',
            accessibilityLabel: 'Restore safety copy',
            isCompact: true,
            isDisabled: actions.runningActionId !== null,
            onPress: actions.reviewSnapshot,
          }}
        />
      </Card>
      <DataActionSheet {...actions} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard the safety copy?"
          message="Your earlier habits, history, tasks and settings will be lost, unless you have a backup file."
          confirmLabel="Discard for good"
          cancelLabel="Keep"
          onConfirm={dailySnapshot.closeOffer}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
