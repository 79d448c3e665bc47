import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { LaunchRequest } from '../stores/launchRequestStore';
import type { RouteParams } from './routes';

/** Returns to the first screen, then opens the screen that `request` names on top of it. */
export function showLaunchRequest(
  navigation: NavigationContainerRef<RouteParams>,
  request: LaunchRequest,
): void {
  Keyboard.dismiss();
  if (navigation.canGoBack()) {
    navigation.dispatch(StackActions.popToTop());
  }
  if (request.type === 'habit') {
    navigation.navigate('HabitDetail', { habitId: request.habitId });
  }
  if (request.type === 'focus') {
    navigation.navigate('Focus');
  }
  if (request.type === 'blockedApp') {
    navigation.navigate('BlockedApp', { packageName: request.packageName });
  }
}
