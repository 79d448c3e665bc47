import type * as Notifications from 'expo-notifications';
import { NOTIFICATION_ACTION_IDS } from '../../domain/notifications/notificationCategories';
import { notificationPayloadSchema } from '../../domain/notifications/notificationPayload';
import type { NotificationRequest, NotificationResponse, PresentedNotification } from '../Notifier';

/** A background task gets the native content, whose payload the library has not parsed. */
type NativeContent = Notifications.NotificationContent & { dataString?: string };

/** Returns null for a notification that is not Tarn's, such as Android's group summary. */
export function parseRequest(
  request: Notifications.NotificationRequest,
): NotificationRequest | null {
  const content: NativeContent = request.content;
  const data: unknown = content.data ?? JSON.parse(content.dataString ?? 'null');
  const payload = notificationPayloadSchema.safeParse(data).data;
  return payload ? { id: request.identifier, payload } : null;
}

export function parseNotification({
  request,
  date,
}: Notifications.Notification): PresentedNotification | null {
  const parsedRequest = parseRequest(request);
  return parsedRequest && { ...parsedRequest, deliveredAtMs: date };
}

export function parseResponse(
  response: Notifications.NotificationResponse,
): NotificationResponse | null {
  const notification = parseNotification(response.notification);
  const actionId = NOTIFICATION_ACTION_IDS.find((id) => id === response.actionIdentifier) ?? null;
  return notification && { notification, actionId };
}
