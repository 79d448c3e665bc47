import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampToRange } from '../../domain/common/integerRange';
import type { ActiveSession } from '../../domain/focus/focusSession';
import { usePrimaryFocusAction } from '../../hooks/focus/usePrimaryFocusAction';
import { type Size, useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useRuntime } from '../../runtime/runtimeContext';
import { SPACING } from '../../theme/tokens';
import { BlockingSummary } from '../blocking/BlockingSummary';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { CycleProgress } from './CycleProgress';
import { DurationsSheet } from './DurationsSheet';
import { FocusPermissionNotice } from './FocusPermissionNotice';
import { PhaseRing } from './PhaseRing';

const RING_SIZE_RANGE = { min: 220, max: 300 };
const RING_HEIGHT_RATIO = 0.53;

function getRingSize(viewport: Size | null): number {
  return viewport
    ? clampToRange(Math.round(viewport.height * RING_HEIGHT_RATIO), RING_SIZE_RANGE)
    : RING_SIZE_RANGE.max;
}

export function FocusTimer({ session }: { session: ActiveSession }): ReactElement {
  const { focusSession } = useRuntime().stores;
  const primaryAction = usePrimaryFocusAction();
  const [viewport, handleLayout] = useMeasuredSize();
  const [openSheet, setOpenSheet] = useState<'durations' | 'stop' | null>(null);

  const durationsButton = (
    <IconButton
      icon="options-outline"
      accessibilityLabel="Change durations"
      variant="outlined"
      onPress={() => setOpenSheet('durations')}
    />
  );

  return (
    <Screen
      header={<Header title="Focus" action={durationsButton} />}
      footer={
        <Footer
          secondary={{ label: 'Stop', icon: 'stop', onPress: () => setOpenSheet('stop') }}
          primary={primaryAction}
        />
      }
    >
      <ScreenScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
        <FocusPermissionNotice />
        <View style={styles.timer}>
          <PhaseRing session={session} size={getRingSize(viewport)} />
          <CycleProgress session={session} />
        </View>
        <BlockingSummary />
      </ScreenScrollView>
      {openSheet === 'durations' && <DurationsSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'stop' && (
        <ConfirmSheet
          title="Stop this session?"
          message="Your next session starts from round 1."
          confirmLabel="Stop session"
          cancelLabel="Keep going"
          onConfirm={focusSession.stopSession}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
