import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { DateTimePickerProps } from '../../app/services/DateTimePicker';

export function PickerDialog({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(initialValue);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} aria-label="System picker" onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onConfirm(value)}>
        <input
          required
          aria-label={`Selected ${mode}`}
          type={mode}
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
        <div className="button-row">
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>OK</button>
        </div>
      </form>
    </dialog>
  );
}
