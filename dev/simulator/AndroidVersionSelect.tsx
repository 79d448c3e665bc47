import type { ReactElement } from 'react';
import type { PreviewSession } from '../previewSession';

export function AndroidVersionSelect({ session }: { session: PreviewSession }): ReactElement {
  const { grayscale } = session.device;

  /** A running process never sees the Android version change, so Tarn restarts. */
  function selectBackend(backend: string): void {
    grayscale.setZenRuleSupported(backend === 'zenRule');
    session.restartProcess();
  }

  return (
    <select
      aria-label="Android version"
      value={grayscale.isZenRuleSupported() ? 'zenRule' : 'secureSettings'}
      onChange={(event) => selectBackend(event.target.value)}
    >
      <option value="zenRule">Android 15 or later</option>
      <option value="secureSettings">Android 14 or older</option>
    </select>
  );
}
