import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { selectPlural } from '../../domain/common/text';
import type { SessionInState } from '../../domain/focus/focusSession';
import { formatSessionResult } from '../../domain/focus/focusText';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { AppText } from '../common/AppText';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { DialMessage, MESSAGE_DIAL_SIZE } from './DialMessage';
import { DIAL_TEXT_PROPS, DialRing } from './DialRing';

/** Shows what a stopped session completed. Leaving it in any way returns the session to idle. */
export function FocusSummary({ session }: { session: SessionInState<'stopped'> }): ReactElement {
  const navigation = useAppNavigation();
  const { resetSession } = useRuntime().stores.focusSession;
  const { formatNumber } = useLocale();
  const workMinutes = Math.floor(session.completedWorkMs / MS_PER_MINUTE);
  const valueText = formatNumber(workMinutes);
  const unitText = `${selectPlural(workMinutes, 'minute')} of focus`;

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
      <DialMessage title="Session ended" message={formatSessionResult(session.completedCycleCount)}>
        <DialRing size={MESSAGE_DIAL_SIZE} fraction={workMinutes > 0 ? 1 : 0}>
          <View accessible role="group" aria-label={`${valueText} ${unitText}`}>
            <AppText {...DIAL_TEXT_PROPS} isCentered variant="hero">
              {valueText}
            </AppText>
            <AppText {...DIAL_TEXT_PROPS} isCentered variant="small" colorRole="secondaryText">
              {unitText}
            </AppText>
          </View>
        </DialRing>
      </DialMessage>
    </Screen>
  );
}
