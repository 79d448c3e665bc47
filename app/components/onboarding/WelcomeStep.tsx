import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { MAX_HEADLINE_SCALE } from '../../theme/typography';
import { SnapshotOffer } from '../backup/SnapshotOffer';
import { AppText } from '../common/AppText';
import { Footer } from '../common/Footer';
import { Screen } from '../common/Screen';
import { type Statement, StatementList } from '../permissions/StatementList';
import { LakeIllustration } from './illustrations/LakeIllustration';
import { StepScrollView } from './StepScrollView';

const STATEMENTS: Statement[] = [
  { icon: 'leaf-outline', text: 'Habits and tasks, one tap away' },
  { icon: 'timer-outline', text: 'A focus timer that blocks apps' },
  { icon: 'lock-closed-outline', text: 'No account, no ads, no tracking' },
];

export function WelcomeStep({ onStart }: { onStart(): void }): ReactElement {
  const footer = (
    <View style={styles.footer}>
      <Footer primary={{ label: 'Get started', onPress: onStart }} />
    </View>
  );
  return (
    <Screen footer={footer}>
      <StepScrollView>
        <LakeIllustration style={styles.illustration} />
        <View style={styles.text}>
          <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            Welcome to Tarn
          </AppText>
          <AppText colorRole="secondaryText">
            A quiet home screen, named for a still mountain lake. Setup takes about a minute.
          </AppText>
        </View>
        <SnapshotOffer />
        <View style={styles.statements}>
          <StatementList statements={STATEMENTS} />
        </View>
      </StepScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, marginTop: SPACING.lg },
  text: { gap: SPACING.sm, marginTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.sm },
  statements: { marginBottom: SPACING.md },
});
