import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';

export function WallpaperPicker(): ReactElement {
  return <AppText colorRole="secondaryText">Still</AppText>;
}
