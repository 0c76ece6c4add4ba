import { useState, type ReactNode } from 'react';

import { formatInstant } from '@/utils/dates';
import type { WallClockMode } from '@/utils/wallClock';

import { DateTimePickerSheet, type DateTimePickerSheetProps } from './DateTimePickerSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps
  extends
    Pick<PickerFieldProps, 'label' | 'placeholder' | 'errorMessage'>,
    Pick<DateTimePickerSheetProps, 'mode' | 'value' | 'minDate' | 'maxDate'> {
  onChange: (value: string) => void;
}

function formatValue(value: string, mode: WallClockMode): string {
  return formatInstant(mode === 'date' ? value : `2001-01-01T${value}:00Z`, mode, 'UTC');
}

export function DateTimeField({
  label,
  placeholder,
  errorMessage,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatValue(value, mode)}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerSheet
        {...pickerProps}
        isOpen={isOpen}
        title={label}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
