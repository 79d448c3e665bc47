import { getConfirmLabel } from '../focus/focusText';

export const NOTIFICATION_ACTION_IDS = ['logUnit', 'completeDay', 'confirmPhase'] as const;
export const NOTIFICATION_CATEGORY_IDS = [
  'singleUnitHabit',
  'multiUnitHabit',
  'water',
  'workEnd',
  'breakEnd',
] as const;

export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];
export type NotificationCategoryId = (typeof NOTIFICATION_CATEGORY_IDS)[number];

/** A button on a notification. It runs in the background and does not open Tarn. */
export interface NotificationAction {
  id: NotificationActionId;
  label: string;
}

export const ACTIONS_BY_CATEGORY: Record<NotificationCategoryId, NotificationAction[]> = {
  singleUnitHabit: [{ id: 'completeDay', label: 'Complete' }],
  multiUnitHabit: [
    { id: 'logUnit', label: 'Log one' },
    { id: 'completeDay', label: 'Complete' },
  ],
  water: [
    { id: 'logUnit', label: 'Log a glass' },
    { id: 'completeDay', label: 'Complete' },
  ],
  workEnd: [{ id: 'confirmPhase', label: getConfirmLabel('work') }],
  breakEnd: [{ id: 'confirmPhase', label: getConfirmLabel('break') }],
};
