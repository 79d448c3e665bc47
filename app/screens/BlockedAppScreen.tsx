import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Footer } from '../components/common/Footer';
import { Icon } from '../components/common/Icon';
import { ProgressRing } from '../components/common/ProgressRing';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { CountdownRing } from '../components/focus/CountdownRing';
import { useLaunchApp } from '../hooks/apps/useLaunchApp';
import { useBlockedApp } from '../hooks/blocking/useBlockedApp';
import type { ScreenProps } from '../navigation/routes';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

const RING_SIZE = 196;
const RING_STROKE_WIDTH = 7;
const RING_ICON_SIZE = 64;

export function BlockedAppScreen({ navigation, route }: ScreenProps<'BlockedApp'>): ReactElement {
  const { app, isBlocked, title, message } = useBlockedApp(route.params.packageName);
  const launchApp = useLaunchApp();
  const { accent } = useTheme().colors;
  const homeButton = { label: 'Back to home', onPress: () => navigation.popToTop() };
  const openButton = app && { label: 'Open app', onPress: () => launchApp(app) };

  return (
    <Screen footer={<Footer primary={homeButton} secondary={isBlocked ? undefined : openButton} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isBlocked ? (
          <CountdownRing size={RING_SIZE} caption="left" />
        ) : (
          <ProgressRing
            fraction={1}
            size={RING_SIZE}
            strokeWidth={RING_STROKE_WIDTH}
            color={accent}
          >
            <Icon name="lock-open-outline" size={RING_ICON_SIZE} colorRole="accent" />
          </ProgressRing>
        )}
        <AppText
          isCentered
          role="heading"
          aria-live="polite"
          variant="headline"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText isCentered colorRole="secondaryText">
          {message}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
    paddingBottom: 4 * SPACING.xl,
  },
  title: { marginTop: SPACING.xl },
});
