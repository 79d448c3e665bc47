import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { NotificationResponseHandler } from '../Notifier';
import { parseResponse } from './notificationParsing';
import { RESPONSE_TASK_NAME } from './notificationSetup';

/** Must run while the bundle loads: expo-task-manager unregisters a task that is not defined. */
export function setResponseHandler(handler: NotificationResponseHandler): void {
  async function forwardResponse(
    nativeResponse: Notifications.NotificationResponse,
  ): Promise<void> {
    const response = parseResponse(nativeResponse);
    if (response) {
      await handler(response);
    }
  }

  // The task gets button taps while Tarn is in the background, and starts a runtime if there is none.
  defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) {
      await forwardResponse(data);
    }
  });

  Notifications.addNotificationResponseReceivedListener(
    (response) => void forwardResponse(response),
  );

  // The tap that started the process was emitted before the listener existed.
  const initialResponse = Notifications.getLastNotificationResponse();
  if (initialResponse) {
    Notifications.clearLastNotificationResponse();
    void forwardResponse(initialResponse);
  }
}
