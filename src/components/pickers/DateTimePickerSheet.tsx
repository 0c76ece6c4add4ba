import type { ReactNode } from 'react';

import { useServices } from '@/services';
import type { DateTimePickerProps } from '@/services/pickers';
import { formatWallClock } from '@/utils/wallClock';

import { PickerSheet } from './PickerSheet';

const DEFAULT_TIME = '20:00';

type DateLimits = Pick<DateTimePickerProps, 'minDate' | 'maxDate'>;

export interface DateTimePickerSheetProps extends DateLimits {
  isOpen: boolean;
  title: string;
  mode: DateTimePickerProps['mode'];
  /** `YYYY-MM-DD` or `HH:mm`. Without a value the picker starts at today, or in the evening. */
  value: string | null;
  onSelect: (value: string) => void;
  /** Called whenever the picker closes, before `onSelect` if there is a choice. */
  onClose: () => void;
}

function clampDate(date: string | null, { minDate, maxDate }: DateLimits): string {
  const initialDate = date || formatWallClock(new Date(), 'date');
  if (minDate && initialDate < minDate) {
    return minDate;
  }
  return maxDate && initialDate > maxDate ? maxDate : initialDate;
}

export function DateTimePickerSheet({
  isOpen,
  mode,
  value,
  minDate,
  maxDate,
  ...sheetProps
}: DateTimePickerSheetProps): ReactNode {
  const { presentation, Picker } = useServices().dateTimePicker;
  const limits = { minDate, maxDate };

  if (!isOpen) {
    return null;
  }
  return (
    <PickerSheet
      {...sheetProps}
      presentation={presentation}
      initialValue={mode === 'date' ? clampDate(value, limits) : value || DEFAULT_TIME}
      renderPicker={(props) => <Picker {...props} {...limits} mode={mode} />}
    />
  );
}
