import { applyHourFormat } from '../../domain/common/deviceLocale';
import { createFormatters } from '../../domain/common/formatters';
import { createAlertPayload, createProgressPayload } from '../../domain/focus/focusNotifications';
import type { FocusSession } from '../../domain/focus/focusSession';
import type { TimeOfDay } from '../../domain/time/timeOfDay';
import { NotificationRefusedError } from '../../services/Notifier';
import type { RuntimeDependencies } from '../runtimeDependencies';
import type { DeviceSync } from '../syncScheduler';
import { createFocusNotifier } from './focusNotifier';

/** An exact alarm may still be firing this long after its time; presenting too would alert twice. */
const EXACT_ALARM_TIMEOUT_MS = 5000;

/** Keeps the phase-end alarm and the focus notification in sync with the session. */
export function createFocusAlarmSync({ services, stores }: RuntimeDependencies): DeviceSync {
  const { clock } = services;
  const focusNotifier = createFocusNotifier(services.notifier);

  function formatTime(time: TimeOfDay): string {
    const { locale } = stores.system.getState();
    const { use24h } = stores.settings.getState().data;
    return createFormatters(applyHourFormat(locale, use24h)).formatTime(time);
  }

  async function applySession(session: FocusSession): Promise<void> {
    if (session.state !== 'running' && session.state !== 'awaitingConfirm') {
      await focusNotifier.clearNotification();
      return;
    }
    const alarm = {
      fireAtMs: Date.parse(session.phaseEndsAt),
      payload: createAlertPayload(session),
      isExact: stores.permissions.getState().exactAlarms === true,
    };
    // In the background the state is still `running` after the deadline.
    const overdueMs = clock.getNowMs() - alarm.fireAtMs;
    const isAlarmFiring = alarm.isExact && overdueMs >= 0 && overdueMs < EXACT_ALARM_TIMEOUT_MS;
    if (session.state === 'running' && overdueMs < 0) {
      const config = stores.focusConfig.getState().data;
      await focusNotifier.showProgress(createProgressPayload(session, config, formatTime), alarm);
    } else if (!isAlarmFiring) {
      await focusNotifier.ensureAlertDelivered(alarm.payload);
    }
  }

  /** An alert in the shade proves that its phase has ended, whatever the clock says now. */
  async function endAlertedPhase(): Promise<void> {
    const payload = await focusNotifier.getPresentedPayload();
    if (payload?.kind === 'focusAlert') {
      stores.focusSession.endAlertedPhase(payload.phaseKey);
    }
  }

  async function syncFocusAlarm(): Promise<void> {
    if (stores.focusSession.getState().data.state === 'running') {
      await endAlertedPhase();
    }
    const { data: session, status } = stores.focusSession.getState();
    if (status !== 'ready') {
      return;
    }
    try {
      await applySession(session);
    } catch (error) {
      if (!(error instanceof NotificationRefusedError)) {
        throw error;
      }
      // Focus shows its own notice. An earlier alarm must not fire after a later grant.
      await focusNotifier.clearNotification();
    }
  }

  return {
    id: 'focusAlarm',
    sources: [
      stores.focusSession,
      stores.focusConfig,
      stores.permissions,
      stores.settings,
      { subscribe: clock.subscribeToTimeChange },
    ],
    run: syncFocusAlarm,
  };
}
