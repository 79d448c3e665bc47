import { shallow } from 'zustand/vanilla/shallow';
import { FOCUS_NOTIFICATION_ID } from '../../domain/focus/focusNotifications';
import type { NotificationPayload } from '../../domain/notifications/notificationPayload';
import type { NotificationRequest, Notifier } from '../../services/Notifier';

interface FocusAlarm {
  fireAtMs: number;
  payload: NotificationPayload;
  /** A change sets the alarm again: Android deletes it when the permission is revoked. */
  isExact: boolean;
}

/** Owns the one focus notification and its alarm. Each method applies only what differs. */
interface FocusNotifier {
  showProgress(progress: NotificationPayload, alarm: FocusAlarm): Promise<void>;
  /** Shows `alert` now, unless its alarm has already delivered it. */
  ensureAlertDelivered(alert: NotificationPayload): Promise<void>;
  clearNotification(): Promise<void>;
  getPresentedPayload(): Promise<NotificationPayload | undefined>;
}

function findFocusPayload(requests: NotificationRequest[]): NotificationPayload | undefined {
  return requests.find(({ id }) => id === FOCUS_NOTIFICATION_ID)?.payload;
}

export function createFocusNotifier(notifier: Notifier): FocusNotifier {
  /** Null once canceled. Undefined at start, when an earlier process may have left an alarm. */
  let appliedAlarmJson: string | null | undefined;

  async function getPresentedPayload(): Promise<NotificationPayload | undefined> {
    return findFocusPayload(await notifier.listPresented());
  }

  async function cancelAlarm(): Promise<void> {
    if (appliedAlarmJson !== null) {
      await notifier.cancel(FOCUS_NOTIFICATION_ID);
      appliedAlarmJson = null;
    }
  }

  async function isAlarmPending(): Promise<boolean> {
    return (
      appliedAlarmJson !== null && findFocusPayload(await notifier.listScheduled()) !== undefined
    );
  }

  async function showProgress(progress: NotificationPayload, alarm: FocusAlarm): Promise<void> {
    const alarmJson = JSON.stringify(alarm);
    const presentedPayload = await getPresentedPayload();
    if (alarmJson === appliedAlarmJson && shallow(presentedPayload, progress)) {
      return;
    }
    // The device's alarm is unknown if either call below rejects.
    appliedAlarmJson = undefined;
    await notifier.present(FOCUS_NOTIFICATION_ID, progress);
    await notifier.schedule(FOCUS_NOTIFICATION_ID, alarm.fireAtMs, 'none', alarm.payload);
    appliedAlarmJson = alarmJson;
  }

  async function ensureAlertDelivered(alert: NotificationPayload): Promise<void> {
    const wasAlarmPending = await isAlarmPending();
    await cancelAlarm();
    const presentedPayload = await getPresentedPayload();
    // With no notification and no pending alarm, the user has dismissed the alert.
    const isDelivered = presentedPayload ? shallow(presentedPayload, alert) : !wasAlarmPending;
    if (!isDelivered) {
      await notifier.present(FOCUS_NOTIFICATION_ID, alert);
    }
  }

  async function clearNotification(): Promise<void> {
    await cancelAlarm();
    if (await getPresentedPayload()) {
      await notifier.dismiss(FOCUS_NOTIFICATION_ID);
    }
  }

  return { showProgress, ensureAlertDelivered, clearNotification, getPresentedPayload };
}
