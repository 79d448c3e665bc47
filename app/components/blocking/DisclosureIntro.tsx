import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';

interface DisclosureIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function DisclosureIntro({ icon, title, message }: DisclosureIntroProps): ReactElement {
  const { accent } = useTheme().colors;
  return (
    <Card variant="surface" aria-live="polite" style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={icon} color={accent} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
