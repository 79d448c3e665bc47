import { z } from 'zod';
import { ALL_WEEKDAYS, weekdaysSchema } from '../time/calendar';
import { timeOfDaySchema } from '../time/timeOfDay';

export const grayscaleScheduleSchema = z.object({
  enabled: z.boolean(),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
  days: weekdaysSchema,
});

export type GrayscaleSchedule = z.infer<typeof grayscaleScheduleSchema>;

export const DEFAULT_GRAYSCALE_SCHEDULE: GrayscaleSchedule = {
  enabled: false,
  start: '22:00',
  end: '07:00',
  days: [...ALL_WEEKDAYS],
};
