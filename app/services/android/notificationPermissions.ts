import * as Notifications from 'expo-notifications';
import { remindersModule } from '../../../modules/reminders';
import { createNotificationChannels } from './notificationSetup';

export const notificationsPermission = {
  async isGranted(): Promise<boolean> {
    // Unlike `granted`, `status` also reflects the app's notification switch in system settings.
    const { status } = await Notifications.getPermissionsAsync();
    return status === Notifications.PermissionStatus.GRANTED;
  },

  async request(): Promise<void> {
    await createNotificationChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android shows no dialog before version 13, or after two denials.
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync();
    } else {
      await remindersModule.openNotificationSettings();
    }
  },
};

export const exactAlarmsPermission = {
  isGranted: (): Promise<boolean> => remindersModule.canScheduleExactAlarms(),
  request: (): Promise<void> => remindersModule.openExactAlarmSettings(),
};
