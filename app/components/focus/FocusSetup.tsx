import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCountdown, PHASE_NAMES } from '../../domain/focus/focusText';
import { MS_PER_MINUTE } from '../../domain/time/timeOfDay';
import { useDurationsForm } from '../../hooks/focus/useDurationsForm';
import { useFocusConfig } from '../../hooks/focus/useFocusState';
import { usePrimaryFocusAction } from '../../hooks/focus/usePrimaryFocusAction';
import { SPACING } from '../../theme/tokens';
import { BlockingSection } from '../blocking/BlockingSection';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { DurationFields } from './DurationFields';
import { FocusPermissionNotice } from './FocusPermissionNotice';
import { TimerDial } from './TimerDial';

const DIAL_SIZE = 176;

export function FocusSetup(): ReactElement {
  const config = useFocusConfig();
  const form = useDurationsForm();
  const startAction = usePrimaryFocusAction();
  return (
    <Screen
      header={<Header title="Focus" />}
      footer={
        <Footer
          isForm
          primary={{ ...startAction, onPress: () => form.submitForm(startAction.onPress) }}
        />
      }
    >
      <ScreenScrollView>
        <FocusPermissionNotice />
        <View style={styles.dial}>
          <TimerDial
            size={DIAL_SIZE}
            title={PHASE_NAMES.work}
            text={formatCountdown(config.workMin * MS_PER_MINUTE)}
            caption={`+ ${config.breakMin} min break`}
            fraction={config.workMin / (config.workMin + config.breakMin)}
          />
        </View>
        <DurationFields form={form} />
        <BlockingSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', paddingBottom: SPACING.xs },
});
