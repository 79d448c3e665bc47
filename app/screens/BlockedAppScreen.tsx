import type { ReactElement } from 'react';
import { Footer } from '../components/common/Footer';
import { Icon } from '../components/common/Icon';
import { Screen } from '../components/common/Screen';
import { CountdownRing } from '../components/focus/CountdownRing';
import { DialMessage, MESSAGE_DIAL_SIZE } from '../components/focus/DialMessage';
import { DialRing } from '../components/focus/DialRing';
import { useLaunchApp } from '../hooks/apps/useLaunchApp';
import { useBlockedApp } from '../hooks/blocking/useBlockedApp';
import type { ScreenProps } from '../navigation/routes';

const ICON_SIZE = 64;

export function BlockedAppScreen({ navigation, route }: ScreenProps<'BlockedApp'>): ReactElement {
  const { app, isBlocked, title, message } = useBlockedApp(route.params.packageName);
  const launchApp = useLaunchApp();
  const homeButton = { label: 'Back to home', onPress: () => navigation.popToTop() };
  const openButton = app && { label: 'Open app', onPress: () => launchApp(app) };

  return (
    <Screen footer={<Footer primary={homeButton} secondary={isBlocked ? undefined : openButton} />}>
      <DialMessage title={title} message={message}>
        {isBlocked ? (
          <CountdownRing size={MESSAGE_DIAL_SIZE} caption="left" />
        ) : (
          <DialRing size={MESSAGE_DIAL_SIZE}>
            <Icon name="lock-open-outline" size={ICON_SIZE} colorRole="accent" />
          </DialRing>
        )}
      </DialMessage>
    </Screen>
  );
}
