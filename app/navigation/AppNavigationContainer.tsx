import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
} from 'react';
import { useRuntime } from '../runtime/runtimeContext';
import { useTheme } from '../theme/theme';
import type { RouteParams } from './routes';
import { showLaunchRequest } from './showLaunchRequest';

/**
 * Connects the navigator to launch requests and Android's Back. Two activities can briefly share
 * the runtime, so each React root has its own navigation ref.
 */
export function AppNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { services, stores } = useRuntime();
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();

  const showPendingRequest = useCallback(() => {
    const { pendingRequest } = stores.launchRequest.getState();
    if (pendingRequest !== null && navigationRef.isReady()) {
      stores.launchRequest.clearRequest();
      showLaunchRequest(navigationRef, pendingRequest);
    }
  }, [navigationRef, stores]);

  const handleBackPress = useCallback(() => {
    if (navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.goBack();
      return true;
    }
    // There is nothing behind a home screen. Opened as an ordinary app, Tarn closes like one.
    return stores.permissions.getState().homeRole !== false;
  }, [navigationRef, stores]);

  useEffect(() => stores.launchRequest.subscribe(showPendingRequest), [stores, showPendingRequest]);
  // The newest Back handler runs first. A layout effect subscribes this one before any screen's.
  useLayoutEffect(
    () => services.systemNavigation.subscribeToBackPress(handleBackPress),
    [services, handleBackPress],
  );

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors.background]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={showPendingRequest}>
      {children}
    </NavigationContainer>
  );
}
