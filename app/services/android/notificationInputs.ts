import * as Notifications from 'expo-notifications';
import {
  type NotificationPayload,
  OPTIONS_BY_KIND,
} from '../../domain/notifications/notificationPayload';
import type { NotificationRepeat } from '../Notifier';

export function toContentInput(
  payload: NotificationPayload,
): Notifications.NotificationContentInput {
  const { isSilent, isOngoing } = OPTIONS_BY_KIND[payload.kind];
  return {
    title: payload.title,
    body: payload.body,
    data: payload,
    categoryIdentifier: payload.categoryId,
    sound: !isSilent,
    sticky: isOngoing,
    autoDismiss: !isOngoing,
  };
}

export function toTriggerInput(
  fireAtMs: number,
  repeat: NotificationRepeat,
  channelId: string,
): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const date = new Date(fireAtMs);
  return repeat === 'daily'
    ? { type: DAILY, hour: date.getHours(), minute: date.getMinutes(), channelId }
    : { type: DATE, date, channelId };
}
