import type { FocusSession } from '../../app/domain/focus/focusSession';
import { toEpochMs } from '../../app/domain/time/timeOfDay';
import { FOCUS_SESSION_COLLECTION } from '../../app/storage/collections';
import { createTestWaterHabit } from '../fixtures/habits';
import { createTestTasks } from '../fixtures/tasks';
import { createDeviceWithHabit } from './habitRuntime';
import { renderApp } from './renderApp';
import { createDeviceWithTasks } from './seedTasks';
import { createTestDevice, seedCollection } from './testDevice';

export const TODAY = '2027-01-21';
export const PHASE_END_MS = Date.parse('2027-01-21T14:00:00.000Z');

export function renderDueTasks(taskCount: number) {
  return renderApp(createDeviceWithTasks(createTestTasks(taskCount, { dueDate: TODAY })));
}

export function renderFocusSession(session: FocusSession) {
  const device = createTestDevice();
  seedCollection(device, FOCUS_SESSION_COLLECTION, session);
  return renderApp(device);
}

export function renderPendingWater() {
  const water = createTestWaterHabit({ reminderTimes: ['09:00', '15:00'] });
  return renderApp(createDeviceWithHabit(water, {}, { nowMs: toEpochMs(TODAY, '09:05') }));
}
