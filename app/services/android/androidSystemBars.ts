import { setBackgroundColorAsync } from 'expo-system-ui';
import { launcherModule } from '../../../modules/launcher';
import type { SystemBars } from '../SystemBars';

export const androidSystemBars: SystemBars = {
  setAppearance({ isDark, windowColor }) {
    // expo-navigation-bar skips a style that it has already sent, even to an earlier activity.
    void launcherModule.setLightNavigationBar(!isDark);
    void setBackgroundColorAsync(windowColor);
  },
};
