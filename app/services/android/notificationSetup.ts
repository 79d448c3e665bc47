import * as Notifications from 'expo-notifications';
import { ACTIONS_BY_CATEGORY } from '../../domain/notifications/notificationCategories';
import { OPTIONS_BY_KIND } from '../../domain/notifications/notificationPayload';

export const RESPONSE_TASK_NAME = 'notification-response';

let isSetupComplete = false;

export async function createNotificationChannels(): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const [kind, options] of Object.entries(OPTIONS_BY_KIND)) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: options.channelName,
      description: options.channelDescription,
      importance: options.isSilent ? LOW : HIGH,
      enableVibrate: !options.isSilent,
      showBadge: false,
    });
  }
}

async function createNotificationCategories(): Promise<void> {
  for (const [categoryId, actions] of Object.entries(ACTIONS_BY_CATEGORY)) {
    await Notifications.setNotificationCategoryAsync(
      categoryId,
      actions.map(({ id, label }) => ({
        identifier: id,
        buttonTitle: label,
        options: { opensAppToForeground: false },
      })),
    );
  }
}

/** Registers the channels, buttons and background task. Each step is idempotent and persistent. */
export async function ensureNotificationSetup(): Promise<void> {
  if (isSetupComplete) {
    return;
  }
  await createNotificationChannels();
  await createNotificationCategories();
  await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
  isSetupComplete = true;
}
