import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** Secondary text beside a title, such as a count. Renders nothing without `text`. */
export function TitleDetail({ text }: { text: string | undefined }): ReactElement | null {
  if (text === undefined) {
    return null;
  }
  return (
    <AppText variant="small" colorRole="secondaryText">
      {text}
    </AppText>
  );
}
