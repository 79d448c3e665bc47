import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isPermissionOptional,
  PERMISSION_NAMES,
  type PermissionId,
} from '../../domain/permissions/permission';
import type { StepStatus } from '../../hooks/onboarding/usePermissionStep';
import { SPACING } from '../../theme/tokens';
import { MAX_HEADLINE_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { GrayscaleSetup } from '../grayscale/GrayscaleSetup';
import { RestrictedSettingsHelp } from '../permissions/RestrictedSettingsHelp';
import { StatementList } from '../permissions/StatementList';
import { IllustrationFrame } from './illustrations/IllustrationFrame';
import { STEP_CONTENT } from './stepContent';
import { StepScrollView } from './StepScrollView';

interface StepBodyProps {
  stepId: PermissionId;
  status: StepStatus;
}

function StepDetails({ stepId, status }: StepBodyProps): ReactElement {
  if (stepId === 'usageAccess' && status === 'failed') {
    return <RestrictedSettingsHelp />;
  }
  if (stepId === 'grayscale' && (status === 'failed' || status === 'adbOnly')) {
    return <GrayscaleSetup />;
  }
  return <StatementList statements={STEP_CONTENT[stepId].statements} />;
}

export function StepBody({ stepId, status }: StepBodyProps): ReactElement {
  const { Illustration, title, reason } = STEP_CONTENT[stepId];
  return (
    <StepScrollView shouldScrollToEnd={status === 'failed'}>
      <IllustrationFrame>
        <Illustration />
      </IllustrationFrame>
      <View style={styles.text}>
        <View style={styles.permissionName}>
          <AppText variant="smallStrong" colorRole="accent">
            {PERMISSION_NAMES[stepId]}
          </AppText>
          {isPermissionOptional(stepId) && <Tag label="Optional" />}
        </View>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
          {title}
        </AppText>
        <AppText colorRole="secondaryText">{reason}</AppText>
      </View>
      <StepDetails stepId={stepId} status={status} />
    </StepScrollView>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, marginTop: SPACING.xs },
  permissionName: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
