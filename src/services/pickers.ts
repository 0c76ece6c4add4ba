import type { ComponentType } from 'react';

export interface PickerProps {
  title: string;
  value: string | null;
  onChange: (value: string) => void;
  /** Called when a `dialog` picker closes without a choice. */
  onDismiss: () => void;
}

export interface PickerOption<Value extends string | number = string> {
  value: Value;
  label: string;
}

export interface OptionPickerProps extends PickerProps {
  options: readonly PickerOption[];
}

/** Values are wall-clock text with no time zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export interface DateTimePickerProps extends PickerProps {
  mode: 'date' | 'time';
  value: string;
  minDate?: string | null;
  maxDate?: string | null;
}

export interface PickerService<Props> {
  /** A `dialog` picker opens the system's dialog when it mounts. An `inline` one needs a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<Props>;
}
