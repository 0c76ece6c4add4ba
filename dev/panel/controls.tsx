import type { ReactNode } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PanelSelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface PanelCheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PanelCheckbox({ label, value, onChange }: PanelCheckboxProps): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
