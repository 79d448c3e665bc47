import type { ComponentType } from 'react';
import type { ClockStyleId } from '../../domain/appearance/appearanceSettings';
import { AnalogClock } from './AnalogClock';
import type { ClockFaceProps } from './clockFaceProps';
import { DotMatrixClock } from './DotMatrixClock';
import { FlipClock } from './FlipClock';
import { LargeClock, SmallClock } from './InlineClock';
import { RingClock } from './RingClock';
import { StackedClock } from './StackedClock';
import { WordClock } from './WordClock';

interface ClockStyle {
  name: string;
  Face: ComponentType<ClockFaceProps>;
  /** A round face has the date beside it instead of below. */
  isRound: boolean;
  /** The `size` in the picker, as a fraction of the width of its tile. */
  thumbnailRatio: number;
}

export const CLOCK_STYLES: Record<ClockStyleId, ClockStyle> = {
  large: { name: 'Large', Face: LargeClock, thumbnailRatio: 0.33, isRound: false },
  stacked: { name: 'Stacked', Face: StackedClock, thumbnailRatio: 0.36, isRound: false },
  analog: { name: 'Analog', Face: AnalogClock, thumbnailRatio: 0.46, isRound: true },
  words: { name: 'Words', Face: WordClock, thumbnailRatio: 0.44, isRound: false },
  flip: { name: 'Flip', Face: FlipClock, thumbnailRatio: 0.27, isRound: false },
  dotMatrix: { name: 'Dots', Face: DotMatrixClock, thumbnailRatio: 0.29, isRound: false },
  ring: { name: 'Day ring', Face: RingClock, thumbnailRatio: 0.46, isRound: true },
  small: { name: 'Small', Face: SmallClock, thumbnailRatio: 0.3, isRound: false },
};
