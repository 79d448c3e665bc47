import type { TimeOfDay } from '../../domain/time/timeOfDay';

/** No face is wider than this multiple of its `size`, in any font. */
export const MAX_CLOCK_WIDTH_RATIO = 3.6;

export interface ClockFaceProps {
  time: TimeOfDay;
  /** The font size of the large style. Every `_RATIO` of a face is a multiple of it. */
  size: number;
}
