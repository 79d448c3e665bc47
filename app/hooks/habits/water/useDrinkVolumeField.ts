import { useState } from 'react';
import { validateDrinkVolume } from '../../../domain/habits/volume';
import { useLocale } from '../../useLocale';

interface DrinkVolumeField {
  text: string;
  error: string | undefined;
  changeText(text: string): void;
  submitText(): void;
}

/** Holds a typed volume. `onSubmit` is called only with a valid one; invalid text is kept. */
export function useDrinkVolumeField(onSubmit: (volumeMl: number) => void): DrinkVolumeField {
  const { volumeUnit, formatNumber } = useLocale();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitText(): void {
    const result = validateDrinkVolume(text, volumeUnit, formatNumber);
    if (result.isValid) {
      onSubmit(result.volumeMl);
    } else {
      setError(result.message);
    }
  }

  return { text, error, changeText, submitText };
}
