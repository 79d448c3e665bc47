import type { AccessibilityProps } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';

const SWIPE_ACTIONS = [
  { name: 'openApps', label: 'Open apps' },
  { name: 'openTasks', label: 'Open tasks' },
];

/** Returns the props that offer Home's swipes to a screen reader, since the toolbar can be hidden. */
export function useHomeAccessibilityActions(): AccessibilityProps {
  const navigation = useAppNavigation();
  return {
    accessible: true,
    accessibilityActions: SWIPE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      navigation.navigate(nativeEvent.actionName === 'openApps' ? 'Drawer' : 'Tasks'),
  };
}
