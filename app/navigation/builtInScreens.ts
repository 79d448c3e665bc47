/** Tarn's own screens, as the Home toolbar and the Drawer list them. A route's name is its label. */
export const BUILT_IN_SCREENS = [
  { route: 'Habits', icon: 'leaf-outline' },
  { route: 'Tasks', icon: 'checkmark-circle-outline' },
  { route: 'Focus', icon: 'timer-outline' },
  { route: 'Wellbeing', icon: 'stats-chart-outline' },
  { route: 'Settings', icon: 'settings-outline' },
] as const;

export type BuiltInScreen = (typeof BUILT_IN_SCREENS)[number];
