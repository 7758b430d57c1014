import type { ReactElement } from 'react';

interface SelectRowProps<Value> {
  label: string;
  /** Values by their displayed name. */
  options: Record<string, Value>;
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value>({
  label,
  options,
  initialValue,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const names = Object.keys(options);
  const initialName = names.find(
    name => JSON.stringify(options[name]) === JSON.stringify(initialValue),
  );
  return (
    <label>
      {label}
      <select
        className="control"
        defaultValue={initialName}
        onChange={event => onChange(options[event.target.value] as Value)}
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
