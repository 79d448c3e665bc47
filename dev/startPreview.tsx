import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../App';
import { createPreviewSession, type PreviewSession } from './previewSession';
import { Simulator } from './simulator/Simulator';

declare global {
  interface Window {
    /** Lets end-to-end tests operate the simulated phone. */
    tarnPreview: PreviewSession;
  }
}

/**
 * On Android, a touch does not focus a button. In a browser, a closing sheet would return focus to
 * that button and scroll to it, even after FlashList has recycled it for another row.
 */
function preventButtonFocus(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('#root button')) {
    event.preventDefault();
  }
}

export async function startPreview(): Promise<void> {
  addEventListener('mousedown', preventButtonFocus);
  const session = await createPreviewSession();
  window.tarnPreview = session;

  function PreviewApp(): ReactElement {
    const { runtime, processId } = useStore(session.process);
    return <App key={processId} runtime={runtime} />;
  }
  registerRootComponent(PreviewApp);

  const simulatorElement = document.getElementById('simulator');
  if (simulatorElement === null) {
    throw new Error('public/index.html must contain an element with id "simulator"');
  }
  createRoot(simulatorElement).render(<Simulator session={session} />);
}
