import type { ReactElement } from 'react';
import { useCountdown } from '../../hooks/focus/useCountdown';
import { type DialAppearance, TimerDial } from './TimerDial';

/** The time left in the current phase. A tick re-renders this component and not its parent. */
export function CountdownRing(appearance: DialAppearance): ReactElement {
  const { text, remainingFraction } = useCountdown();
  return <TimerDial {...appearance} text={text} fraction={remainingFraction} />;
}
