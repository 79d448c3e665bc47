import { useEffect } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../app/services/DateTimePicker';

/** Like the system dialog, it draws nothing in Tarn's view tree. */
export interface FakeDateTimePicker {
  Component: DateTimePicker;
  /** Returns the open dialog's props. Answer it by calling `onConfirm` or `onCancel`. */
  getOpenDialog(): DateTimePickerProps | null;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  let openDialog: DateTimePickerProps | null = null;

  function Component(props: DateTimePickerProps): null {
    useEffect(() => {
      openDialog = props;
      return () => {
        openDialog = null;
      };
    }, [props]);
    return null;
  }

  return { Component, getOpenDialog: () => openDialog };
}
