import type { ReactElement } from 'react';
import type { ColorRole } from '../../theme/palettes';
import { AppText } from '../common/AppText';
import { DIAL_TEXT_PROPS, DialRing } from './DialRing';
import { TimerDigits } from './TimerDigits';

export interface DialAppearance {
  /** The diameter. The digits scale with it, and not with the system font size. */
  size: number;
  /** Shown above the digits, in the ring's color. */
  title?: string;
  /** Shown below the digits. */
  caption: string;
  colorRole?: ColorRole;
}

interface TimerDialProps extends DialAppearance {
  text: string;
  fraction: number;
}

export function TimerDial({
  size,
  title,
  caption,
  colorRole = 'accent',
  text,
  fraction,
}: TimerDialProps): ReactElement {
  return (
    <DialRing size={size} fraction={fraction} colorRole={colorRole}>
      {title !== undefined && (
        <AppText
          {...DIAL_TEXT_PROPS}
          accessibilityLiveRegion="polite"
          variant="bodyStrong"
          colorRole={colorRole}
        >
          {title}
        </AppText>
      )}
      <TimerDigits text={text} dialSize={size} />
      <AppText {...DIAL_TEXT_PROPS} variant="small" colorRole="secondaryText">
        {caption}
      </AppText>
    </DialRing>
  );
}
