import type { NotificationActionId } from '../domain/notifications/notificationCategories';
import type { NotificationPayload } from '../domain/notifications/notificationPayload';
import type { ReminderPolicy } from '../domain/reminders/reminderPolicy';

export type NotificationRepeat = 'none' | 'daily';

export interface NotificationRequest {
  id: string;
  payload: NotificationPayload;
}

export interface PresentedNotification extends NotificationRequest {
  deliveredAtMs: number;
}

export interface NotificationResponse {
  notification: PresentedNotification;
  /** The button that was tapped, or null for the notification's body. */
  actionId: NotificationActionId | null;
}

export type NotificationResponseHandler = (response: NotificationResponse) => Promise<void>;

export class NotificationRefusedError extends Error {
  constructor(id: string) {
    super(`Notification ${id} was refused: the notifications permission is not granted`);
    this.name = 'NotificationRefusedError';
  }
}

/** Local notifications. They fire with the process dead, and are rescheduled after a reboot. */
export interface Notifier {
  /**
   * Schedules `payload` for `fireAtMs`, replacing any schedule with the same `id`. With `daily`,
   * only the local time of `fireAtMs` counts, and it follows the device's time zone. The alarm is
   * inexact without the exact-alarm permission. With `none`, a time that a shutdown or a clock
   * change skips is delivered right afterward. Rejects with `NotificationRefusedError` without the
   * notifications permission.
   */
  schedule(
    id: string,
    fireAtMs: number,
    repeat: NotificationRepeat,
    payload: NotificationPayload,
  ): Promise<void>;
  /** Removes a schedule. A notification that is already in the shade stays there. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Android can drop an alarm that is still listed here, for example on a force stop. */
  listScheduled(): Promise<NotificationRequest[]>;
  /** Shows `payload` now, replacing any notification with the same `id`. Rejects like `schedule`. */
  present(id: string, payload: NotificationPayload): Promise<void>;
  /** Removes a notification from the shade. Its schedule stays. */
  dismiss(id: string): Promise<void>;
  listPresented(): Promise<PresentedNotification[]>;
  /** Replaces the policy that filters habit reminders when they fire. */
  setReminderPolicy(policy: ReminderPolicy): Promise<void>;
  /**
   * Passes every tap to `handler`, including the one that started the process. Call it once, while
   * the bundle loads. A button's response can arrive more than once, even at a later start, and a
   * background runtime is destroyed soon after the handler's promise settles.
   */
  setResponseHandler(handler: NotificationResponseHandler): void;
}
