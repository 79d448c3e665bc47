import type { AccessibilityProps } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';

const GESTURE_ACTIONS = [
  { name: 'openApps', label: 'Open apps', route: 'Drawer' },
  { name: 'openTasks', label: 'Open tasks', route: 'Tasks' },
  { name: 'openCustomize', label: 'Customize Home', route: 'Customize' },
] as const;

/** Returns the props that offer Home's gestures to a screen reader, since the toolbar can be hidden. */
export function useHomeAccessibilityActions(): AccessibilityProps {
  const navigation = useAppNavigation();
  return {
    accessible: true,
    accessibilityActions: GESTURE_ACTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = GESTURE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (action) {
        navigation.navigate(action.route);
      }
    },
  };
}
