import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { selectPlural } from '../../domain/common/text';
import type { SessionInState } from '../../domain/focus/focusSession';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { SIZES } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { StatisticsGrid } from '../habits/detail/StatisticsGrid';

/** Shows what a stopped session completed. Leaving it in any way returns the session to idle. */
export function FocusSummary({ session }: { session: SessionInState<'stopped'> }): ReactElement {
  const navigation = useAppNavigation();
  const { resetSession } = useRuntime().stores.focusSession;
  const { formatNumber } = useLocale();
  const workMinutes = Math.floor(session.completedWorkMs / MS_PER_MINUTE);
  const statistics = [
    { title: 'Completed', count: session.completedCycleCount, unit: 'round' },
    { title: 'Focused', count: workMinutes, unit: 'minute' },
  ].map(({ title, count, unit }) => ({
    title,
    valueText: formatNumber(count),
    unitText: selectPlural(count, unit),
  }));

  useEffect(() => {
    return () => void resetSession();
  }, [resetSession]);

  return (
    <Screen
      header={<Header title="Focus" />}
      footer={
        <Footer
          secondary={{ label: 'New session', onPress: resetSession }}
          primary={{ label: 'Done', onPress: navigation.goBack }}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="flag-outline"
          title="Session ended"
          message={
            workMinutes > 0 ? 'That was time well spent.' : 'Start again whenever you’re ready.'
          }
        />
        <StatisticsGrid statistics={statistics} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SIZES.header },
});
