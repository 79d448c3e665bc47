import { useState } from 'react';
import { parseIntegerText } from '../../domain/common/integerRange';
import {
  DURATION_FIELDS,
  type DurationField,
  type FocusDurations,
  getDurationError,
} from '../../domain/focus/focusDurations';
import { useRuntime } from '../../runtime/runtimeContext';
import { useFocusConfig } from './useFocusState';

interface FieldProps {
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface DurationsForm {
  getFieldProps(field: DurationField): FieldProps;
  applyPreset(durations: FocusDurations): void;
  /** Calls `onValid`, or repeats the first error in the snackbar: its field may be out of view. */
  submitForm(onValid: () => void): void;
}

/** Stores each valid value immediately, and keeps invalid text in its field. */
export function useDurationsForm(): DurationsForm {
  const { focusConfig, snackbar } = useRuntime().stores;
  const config = useFocusConfig();
  const [initialDurations, setInitialDurations] = useState<FocusDurations>(config);
  const [invalidTexts, setInvalidTexts] = useState<Partial<Record<DurationField, string>>>({});

  function changeText(field: DurationField, text: string): void {
    const isValid = getDurationError(field, text) === undefined;
    setInvalidTexts((texts) => ({ ...texts, [field]: isValid ? undefined : text }));
    // Typing "150" passes through a valid "15", which must not stay stored.
    focusConfig.changeConfig({
      [field]: isValid ? parseIntegerText(text) : initialDurations[field],
    });
  }

  function getFieldProps(field: DurationField): FieldProps {
    const text = invalidTexts[field] ?? String(config[field]);
    return {
      text,
      error: getDurationError(field, text),
      onChangeText: (newText) => changeText(field, newText),
    };
  }

  function applyPreset(durations: FocusDurations): void {
    setInvalidTexts({});
    setInitialDurations(durations);
    focusConfig.changeConfig(durations);
  }

  function submitForm(onValid: () => void): void {
    const error = DURATION_FIELDS.map((field) => getFieldProps(field).error).find(Boolean);
    if (error === undefined) {
      onValid();
    } else {
      snackbar.showMessage({ text: error });
    }
  }

  return { getFieldProps, applyPreset, submitForm };
}
