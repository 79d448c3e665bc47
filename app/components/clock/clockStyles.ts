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
  /** The largest `size` that fits a tile of the picker at any time. */
  thumbnailSize: number;
}

export const CLOCK_STYLES: Record<ClockStyleId, ClockStyle> = {
  large: { name: 'Large', Face: LargeClock, thumbnailSize: 20, isRound: false },
  stacked: { name: 'Stacked', Face: StackedClock, thumbnailSize: 28, isRound: false },
  analog: { name: 'Analog', Face: AnalogClock, thumbnailSize: 34, isRound: true },
  words: { name: 'Words', Face: WordClock, thumbnailSize: 19, isRound: false },
  flip: { name: 'Flip', Face: FlipClock, thumbnailSize: 20, isRound: false },
  dotMatrix: { name: 'Dots', Face: DotMatrixClock, thumbnailSize: 20, isRound: false },
  ring: { name: 'Day ring', Face: RingClock, thumbnailSize: 34, isRound: true },
  small: { name: 'Small', Face: SmallClock, thumbnailSize: 26, isRound: false },
};
