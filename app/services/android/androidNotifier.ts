import * as Notifications from 'expo-notifications';
import { remindersModule } from '../../../modules/reminders';
import type { NotificationPayload } from '../../domain/notifications/notificationPayload';
import { NotificationRefusedError, type Notifier } from '../Notifier';
import { toContentInput, toTriggerInput } from './notificationInputs';
import { parseNotification, parseRequest } from './notificationParsing';
import { notificationsPermission } from './notificationPermissions';
import { setResponseHandler } from './notificationResponses';
import { ensureNotificationSetup } from './notificationSetup';

// Without a handler, the library drops a notification that fires while Tarn is in the foreground.
// A silent kind stays silent, because its content and its channel have no sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function submitRequest(
  id: string,
  payload: NotificationPayload,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  // Android would accept the request and silently discard the notification.
  if (!(await notificationsPermission.isGranted())) {
    throw new NotificationRefusedError(id);
  }
  await ensureNotificationSetup();
  const content = toContentInput(payload);
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const androidNotifier: Notifier = {
  schedule: (id, fireAtMs, repeat, payload) =>
    submitRequest(id, payload, toTriggerInput(fireAtMs, repeat, payload.kind)),
  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(parseRequest).filter((request) => request !== null);
  },
  present: (id, payload) => submitRequest(id, payload, { channelId: payload.kind }),
  dismiss: Notifications.dismissNotificationAsync,
  async listPresented() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(parseNotification).filter((notification) => notification !== null);
  },
  setReminderPolicy: (policy) => remindersModule.setReminderPolicy(policy),
  setResponseHandler,
};
