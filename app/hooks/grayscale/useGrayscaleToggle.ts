import { useState } from 'react';
import { useStore } from 'zustand';
import { describeNextChange } from '../../domain/grayscale/grayscaleText';
import { useRuntime } from '../../runtime/runtimeContext';
import { useLocale } from '../useLocale';
import { useMinuteStartMs } from '../useSystemState';

interface GrayscaleToggleState {
  isOn: boolean;
  statusText: string | undefined;
  /** Null unless the system refused the latest change. */
  errorMessage: string | null;
  setIsOn(isOn: boolean): Promise<void>;
}

export function useGrayscaleToggle(isGranted: boolean): GrayscaleToggleState {
  const { grayscale } = useRuntime().stores;
  const locale = useLocale();
  const nowMs = useMinuteStartMs();
  const schedule = useStore(grayscale, (state) => state.data);
  const isOn = useStore(grayscale.display, (state) => state.isOn) && isGranted;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function setIsOn(shouldBeOn: boolean): Promise<void> {
    try {
      await grayscale.setManually(shouldBeOn);
      setErrorMessage(null);
    } catch {
      setErrorMessage(`Your phone did not let Tarn turn grayscale ${shouldBeOn ? 'on' : 'off'}.`);
    }
  }

  return {
    isOn,
    statusText: isGranted ? describeNextChange(schedule, isOn, nowMs, locale) : undefined,
    errorMessage,
    setIsOn,
  };
}
