import { getCalendars } from 'expo-localization';
import { launcherModule } from '../../../modules/launcher';
import type { Clock } from '../Clock';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

const initialTimeZone = getSystemTimeZone();

export const androidClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
  subscribeToTimeChange(listener) {
    const subscription = launcherModule.addListener('onTimeChange', listener);
    return () => subscription.remove();
  },
  hasTimeZoneChanged: () => getSystemTimeZone() !== initialTimeZone,
};
