import { BackHandler } from 'react-native';
import { launcherModule } from '../../../modules/launcher';
import type { SystemNavigation } from '../SystemNavigation';

export const androidSystemNavigation: SystemNavigation = {
  subscribeToHomePress(listener) {
    const subscription = launcherModule.addListener('onHomePress', listener);
    return () => subscription.remove();
  },
  subscribeToBackPress(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};
