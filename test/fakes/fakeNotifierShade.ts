import {
  ACTIONS_BY_CATEGORY,
  type NotificationAction,
  type NotificationActionId,
} from '../../app/domain/notifications/notificationCategories';
import { OPTIONS_BY_KIND } from '../../app/domain/notifications/notificationPayload';
import type {
  NotificationRequest,
  NotificationResponse,
  NotificationResponseHandler,
  Notifier,
  PresentedNotification,
} from '../../app/services/Notifier';
import type { FakeSystem } from './fakeSystem';
import { TARN_PACKAGE_NAME } from './fakeWindowManager';

export interface ShadeNotification extends PresentedNotification {
  actions: NotificationAction[];
}

/** The notification shade. With the process dead, a tap's response waits for the next runtime. */
export interface FakeShade extends Pick<
  Notifier,
  'dismiss' | 'listPresented' | 'setResponseHandler'
> {
  /** Every notification that has been shown, oldest first. */
  deliveryLog: PresentedNotification[];
  /** Returns what the shade shows now, newest first. */
  getShade(): ShadeNotification[];
  tapBody(id: string): Promise<void>;
  tapAction(id: string, actionId: NotificationActionId): Promise<void>;
  /** Delivers the last button tap again, as the background task and the listener both can. */
  redeliverLastAction(): Promise<void>;
}

/** A notification replaces the one with the same key, so a habit has at most one in the shade. */
function getReplacementKey({ id, payload }: NotificationRequest): string {
  return payload.kind === 'habitReminder' ? payload.habitId : id;
}

export function createFakeShade({
  process,
  broadcasts,
  clock,
  permissions,
  windowManager,
}: FakeSystem): FakeShade & { postNotification(request: NotificationRequest): void } {
  const deliveryLog: PresentedNotification[] = [];
  const pendingResponses: NotificationResponse[] = [];
  let notifications: ShadeNotification[] = [];
  let responseHandler: NotificationResponseHandler | null = null;
  let lastActionResponse: NotificationResponse | null = null;

  function removeNotification(id: string): void {
    notifications = notifications.filter((notification) => notification.id !== id);
  }

  function getNotification(id: string): ShadeNotification {
    const notification = notifications.find((candidate) => candidate.id === id);
    if (!notification) {
      throw new Error(`The shade has no notification with id ${id}`);
    }
    return notification;
  }

  function postNotification({ id, payload }: NotificationRequest): void {
    if (!permissions.hasPermission('notifications')) {
      return;
    }
    const actions = payload.categoryId ? ACTIONS_BY_CATEGORY[payload.categoryId] : [];
    const notification = { id, payload, deliveredAtMs: clock.getNowMs(), actions };
    const key = getReplacementKey(notification);
    notifications = [
      notification,
      ...notifications.filter((other) => getReplacementKey(other) !== key),
    ];
    deliveryLog.push(notification);
  }

  async function deliverResponse(response: NotificationResponse): Promise<void> {
    if (responseHandler) {
      await responseHandler(response);
    } else {
      pendingResponses.push(response);
    }
  }

  async function tapBody(id: string): Promise<void> {
    const notification = getNotification(id);
    if (!OPTIONS_BY_KIND[notification.payload.kind].isOngoing) {
      removeNotification(id);
    }
    windowManager.setForegroundPackage(TARN_PACKAGE_NAME);
    await deliverResponse({ notification, actionId: null });
  }

  async function tapAction(id: string, actionId: NotificationActionId): Promise<void> {
    const notification = getNotification(id);
    if (!notification.actions.some((action) => action.id === actionId)) {
      throw new Error(`Notification ${id} has no action with id ${actionId}`);
    }
    lastActionResponse = { notification, actionId };
    await deliverResponse(lastActionResponse);
  }

  async function redeliverLastAction(): Promise<void> {
    if (!lastActionResponse) {
      throw new Error('redeliverLastAction requires an earlier call to tapAction');
    }
    await deliverResponse(lastActionResponse);
  }

  process.addKillHandler(() => {
    responseHandler = null;
  });
  broadcasts.addReceiver((broadcast) => {
    if (broadcast === 'bootCompleted' || !permissions.hasPermission('notifications')) {
      notifications = [];
    }
  });

  return {
    deliveryLog,
    getShade: () => notifications,
    postNotification,
    tapBody,
    tapAction,
    redeliverLastAction,
    dismiss: async (id) => removeNotification(id),
    listPresented: async () => notifications,
    setResponseHandler(handler) {
      responseHandler = handler;
      pendingResponses.splice(0).forEach((response) => void handler(response));
    },
  };
}
