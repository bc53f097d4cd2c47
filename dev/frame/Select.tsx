import type {ReactElement} from 'react';
import type {Switch} from '../switches';

interface SelectProps {
  label: string;
  of: Pick<Switch, 'values' | 'get' | 'set'>;
  onChange?(): void;
}

export function Select({label, of, onChange}: SelectProps): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={of.get()}
        onChange={event => {
          of.set(event.target.value);
          onChange?.();
        }}>
        {of.values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
