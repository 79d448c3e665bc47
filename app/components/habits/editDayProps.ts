import type { PressableProps } from 'react-native';

const EDIT_DAY_ACTIONS = [{ name: 'longpress', label: 'Edit count or skip' }];

/** Returns the props that run `openSheet` on a long press, or from a screen reader's actions. */
export function getEditDayProps(
  openSheet: () => void,
): Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'> {
  return {
    accessibilityActions: EDIT_DAY_ACTIONS,
    onAccessibilityAction: openSheet,
    onLongPress: openSheet,
  };
}
