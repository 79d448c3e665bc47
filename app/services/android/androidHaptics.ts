import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import type { Haptics } from '../Haptics';

export const androidHaptics: Haptics = {
  playLight: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  // AndroidHaptics.Confirm rejects on Android 10.
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
