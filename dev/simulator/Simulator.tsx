import { type ReactElement, useEffect, useReducer } from 'react';
import type { PreviewSession } from '../previewSession';
import { ControlPanel } from './ControlPanel';
import { ForegroundApp } from './ForegroundApp';
import { PickerDialog } from './PickerDialog';

const POLL_INTERVAL_MS = 150;

/** Draws what Android would draw around Tarn. The fakes are not observable, so it polls them. */
export function Simulator({ session }: { session: PreviewSession }): ReactElement {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const pickerDialog = session.device.getOpenPickerDialog();

  useEffect(() => {
    const intervalId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div onClick={forceRender} onChange={forceRender}>
      <ForegroundApp device={session.device} />
      {pickerDialog && <PickerDialog {...pickerDialog} />}
      {session.device.grayscale.display.isGray() && <div className="grayscale-filter" />}
      <ControlPanel session={session} />
    </div>
  );
}
