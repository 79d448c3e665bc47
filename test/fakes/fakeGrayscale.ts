import {
  type GrayscalePolicy,
  isGrayscaleExpected,
  listUpcomingBoundaries,
} from '../../app/domain/grayscale/grayscalePolicy';
import type { Grayscale } from '../../app/services/Grayscale';
import type { Unsubscribe } from '../../app/services/subscription';
import { createFakeGrayscaleDisplay, type FakeGrayscaleDisplay } from './fakeGrayscaleDisplay';
import type { FakeSystem } from './fakeSystem';

export interface FakeGrayscale extends Grayscale {
  display: FakeGrayscaleDisplay;
  /** With true, the `grayscale` permission stands for the zen rule; with false, for the adb grant. */
  setZenRuleSupported(isSupported: boolean): void;
  /** Makes the system refuse every change, although the permission is granted. */
  setRefusing(isRefusing: boolean): void;
  getAlarmTimeMs(): number | undefined;
}

export function createFakeGrayscale({ broadcasts, clock, permissions }: FakeSystem): FakeGrayscale {
  const display = createFakeGrayscaleDisplay();
  let storedPolicy: GrayscalePolicy = { intervals: [], manualOverride: null };
  let isZenRuleSupported = true;
  let isRefusing = false;
  let alarmTimeMs: number | undefined;
  let cancelAlarm: Unsubscribe | undefined;

  /** Returns false if the system refuses. */
  function switchDisplay(isOn: boolean): boolean {
    if (isRefusing || !permissions.hasPermission('grayscale')) {
      return display.isGray() === isOn;
    }
    if (isOn) {
      display.turnOn(isZenRuleSupported ? 'zenRule' : 'secureSettings');
    } else {
      display.turnOff();
    }
    return true;
  }

  /** Returns false if an available backend refuses. */
  function reconcileGrayscale(): boolean {
    const nowMs = clock.getNowMs();
    cancelAlarm?.();
    [alarmTimeMs] = listUpcomingBoundaries(storedPolicy, nowMs);
    if (alarmTimeMs !== undefined) {
      cancelAlarm = clock.setAlarm(reconcileGrayscale, alarmTimeMs);
    }
    if (!permissions.hasPermission('grayscale')) {
      return true;
    }
    return switchDisplay(isGrayscaleExpected(storedPolicy, nowMs));
  }

  broadcasts.addReceiver((broadcast) => {
    if (broadcast !== 'permissionChanged') {
      reconcileGrayscale();
    } else if (!permissions.hasPermission('grayscale')) {
      display.deleteZenRule();
    }
  });

  return {
    display,
    isZenRuleSupported: () => isZenRuleSupported,
    isOn: async () => permissions.hasPermission('grayscale') && display.isGray(),
    async set(isOn) {
      if (!switchDisplay(isOn)) {
        throw new Error(`The system refused grayscale with isOn=${isOn}`);
      }
    },
    async setPolicy(policy) {
      storedPolicy = policy;
      if (!reconcileGrayscale()) {
        throw new Error(`The system refused the grayscale policy ${JSON.stringify(policy)}`);
      }
    },
    setZenRuleSupported(value) {
      isZenRuleSupported = value;
      permissions.setSettingsPageAvailable('grayscale', value);
    },
    setRefusing(value) {
      isRefusing = value;
    },
    getAlarmTimeMs: () => alarmTimeMs,
  };
}
