import type { ReactNode } from 'react';

import { useServices } from '@/services';
import type { PickerOption } from '@/services/pickers';

import { PickerSheet } from './PickerSheet';

interface OptionPickerSheetProps<Value extends string | number> {
  isOpen: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Called whenever the picker closes, before `onSelect` if there is a choice. */
  onClose: () => void;
}

export function OptionPickerSheet<Value extends string | number>({
  isOpen,
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionPickerSheetProps<Value>): ReactNode {
  const { presentation, Picker } = useServices().optionPicker;
  const selectedOption = options.find((option) => option.value === value);
  const initialOption = selectedOption ?? options[0];
  const textOptions = options.map((option) => ({ ...option, value: String(option.value) }));
  const isUnselectedDialog = presentation === 'dialog' && !selectedOption;

  function selectOption(textValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === textValue);
    if (option) {
      onSelect(option.value);
    }
  }

  if (!isOpen || !initialOption) {
    return null;
  }
  return (
    <PickerSheet
      {...sheetProps}
      presentation={presentation}
      initialValue={String(initialOption.value)}
      onSelect={selectOption}
      renderPicker={(props) => (
        <Picker {...props} options={textOptions} value={isUnselectedDialog ? null : props.value} />
      )}
    />
  );
}
