import type { ReactElement, ReactNode } from 'react';
import type { ColorRole } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { ProgressRing } from '../common/ProgressRing';

/** A proportion of the diameter. */
const STROKE_WIDTH_RATIO = 0.034;

/** Keeps a text inside the ring. */
export const DIAL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

interface DialRingProps {
  size: number;
  fraction?: number;
  colorRole?: ColorRole;
  children: ReactNode;
}

export function DialRing({
  size,
  fraction = 1,
  colorRole = 'accent',
  children,
}: DialRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressRing
      fraction={fraction}
      size={size}
      strokeWidth={size * STROKE_WIDTH_RATIO}
      color={colors[colorRole]}
    >
      {children}
    </ProgressRing>
  );
}
