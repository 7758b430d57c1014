import { useState, type ReactElement } from 'react';

import type { DatePickerProps } from '@/services';

import { SystemDialog } from './SystemDialog';

export function FakeDateDialog({
  initialDate,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <SystemDialog title="Calendar" onCancel={onCancel} onSubmit={() => onConfirm(date)}>
      <input
        className="control"
        type="date"
        aria-label="Selected date"
        required
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
      />
      <div className="actions">
        <button className="control" type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button className="control">{confirmLabel}</button>
      </div>
    </SystemDialog>
  );
}
