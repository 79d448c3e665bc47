import { getPhaseKey } from '../domain/focus/focusPhases';
import { isSessionActive } from '../domain/focus/focusSession';
import { MS_PER_MINUTE } from '../domain/time/timeOfDay';
import type { NotificationResponse, Notifier, PresentedNotification } from '../services/Notifier';
import type { AppStores } from '../stores/appStores';
import { prepareReminderAction } from './reminders/prepareReminderAction';
import type { RuntimeDependencies } from './runtimeDependencies';

/** The shade reports when Android posted a notification, slightly after the time in its response. */
const MAX_POST_DELAY_MS = MS_PER_MINUTE;

/** Keeps a later delivery with the same id, because a duplicate response can arrive after it. */
async function dismissDelivery(notifier: Notifier, delivery: PresentedNotification): Promise<void> {
  const presented = (await notifier.listPresented()).find(({ id }) => id === delivery.id);
  if (presented && presented.deliveredAtMs - delivery.deliveredAtMs < MAX_POST_DELAY_MS) {
    await notifier.dismiss(delivery.id);
  }
}

/** Needs no record of handled responses: a repeated one no longer matches the current phase. */
function handleFocusResponse(
  { focusSession, launchRequest }: AppStores,
  { notification: { payload }, actionId }: NotificationResponse,
): void {
  if (payload.kind !== 'focusAlert' || actionId === null) {
    launchRequest.submitRequest({ type: 'focus' });
    return;
  }
  const session = focusSession.getState().data;
  if (isSessionActive(session) && getPhaseKey(session) === payload.phaseKey) {
    focusSession.endAlertedPhase(payload.phaseKey);
    focusSession.confirmNextPhase();
  }
}

/**
 * Opens the subject of a tapped notification, or applies its button once. It dismisses a reminder
 * only once the effect is stored, so that the user can tap again after a failure.
 */
export async function handleNotificationResponse(
  { services, database, stores }: RuntimeDependencies,
  { notification, actionId }: NotificationResponse,
): Promise<void> {
  const { payload, deliveredAtMs } = notification;
  if (payload.kind !== 'habitReminder') {
    handleFocusResponse(stores, { notification, actionId });
    return;
  }
  if (actionId === null) {
    stores.launchRequest.submitRequest({ type: 'habit', habitId: payload.habitId });
    return;
  }
  const applyEffect = await prepareReminderAction(stores, payload, deliveredAtMs, actionId);
  const isHandled = stores.handledResponses.applyOnce(notification, applyEffect);
  if (isHandled && (await database.flush())) {
    await dismissDelivery(services.notifier, notification);
  }
}
