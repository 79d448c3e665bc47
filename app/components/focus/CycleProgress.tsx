import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCycleNumber } from '../../domain/focus/focusPhases';
import type { ActiveSession } from '../../domain/focus/focusSession';
import { formatCycle, formatNextPhase } from '../../domain/focus/focusText';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export function CycleProgress({ session }: { session: ActiveSession }): ReactElement {
  const { accent } = useTheme().colors;
  const config = useFocusConfig();
  const cycleNumber = getCycleNumber(session.cycleIndex, config);
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <ProgressBar value={cycleNumber} max={config.cyclesBeforeLong} color={accent} />
      </View>
      <AppText variant="bodyStrong">{formatCycle(session.cycleIndex, config)}</AppText>
      <AppText variant="small" colorRole="secondaryText">
        {formatNextPhase(session, config)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  bar: { width: 152, marginBottom: SPACING.md },
});
