import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { SystemBars } from '../SystemBars';

export const androidSystemBars: SystemBars = {
  setAppearance({ isDark, windowColor }) {
    // The style names the color of the buttons, not that of the bar.
    NavigationBar.setStyle(isDark ? 'light' : 'dark');
    void setBackgroundColorAsync(windowColor);
  },
};
