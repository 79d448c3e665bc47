import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNextStepId } from '../../domain/onboarding/onboardingSteps';
import type { PermissionId } from '../../domain/permissions/permission';
import type { StepStatus } from '../../hooks/onboarding/usePermissionStep';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { ButtonRowProps } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Footer } from '../common/Footer';
import { Icon } from '../common/Icon';
import { STEP_CONTENT } from './stepContent';

interface StepFooterProps {
  stepId: PermissionId;
  status: StepStatus;
  onGrant(): void;
  onNext(): void;
}

function getButtons({ stepId, status, onGrant, onNext }: StepFooterProps): ButtonRowProps {
  const skipButton = { label: 'Skip', variant: 'secondary', onPress: onNext } as const;
  if (status === 'granted') {
    return { primary: { label: getNextStepId(stepId) ? 'Continue' : 'Finish', onPress: onNext } };
  }
  if (status === 'adbOnly') {
    return { primary: skipButton };
  }
  return { primary: { label: 'Grant', onPress: onGrant }, secondary: skipButton };
}

/** The buttons, with the permission's status above them, where it needs no scrolling. */
export function StepFooter(props: StepFooterProps): ReactElement {
  const { stepId, status } = props;
  const { grantedMessage, failedMessage } = STEP_CONTENT[stepId];
  const isGranted = status === 'granted';
  return (
    <View style={styles.footer}>
      <View aria-live="polite">
        {(isGranted || status === 'failed') && (
          <Card variant="surface" style={styles.status}>
            <Icon
              name={isGranted ? 'checkmark-circle' : 'alert-circle-outline'}
              colorRole={isGranted ? 'success' : 'accent'}
            />
            <AppText variant="smallStrong" style={styles.message}>
              {isGranted ? grantedMessage : failedMessage}
            </AppText>
          </Card>
        )}
      </View>
      <Footer {...getButtons(props)} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SIZES.gutter,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
});
