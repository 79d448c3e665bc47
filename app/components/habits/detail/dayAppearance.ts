import type { DayStatus } from '../../../domain/habits/habitDay';
import { applyAlpha } from '../../../theme/colorUtilities';

/** Low enough that the day's number keeps 4.5:1 over the fill, in every habit color. */
const PARTIAL_FILL_ALPHA = 0.42;

/** How the calendar and the year grid draw a day. They differ in shape or lightness, not only hue. */
export type DayAppearance = 'done' | 'partial' | 'missed' | 'skipped' | 'notDue' | 'empty';

export const APPEARANCES_BY_STATUS: Record<DayStatus, DayAppearance> = {
  done: 'done',
  partial: 'partial',
  missed: 'missed',
  skipped: 'skipped',
  paused: 'notDue',
  unscheduled: 'notDue',
  pending: 'empty',
  beforeStart: 'empty',
  future: 'empty',
};

export function getPartialFillColor(habitColor: string): string {
  return applyAlpha(habitColor, PARTIAL_FILL_ALPHA);
}
