import type { MapService } from '@/services/map';
import type { DateTimePickerProps, OptionPickerProps, PickerService } from '@/services/pickers';

export interface BrowseServices {
  dateTimePicker: PickerService<DateTimePickerProps>;
  map: MapService;
  optionPicker: PickerService<OptionPickerProps>;
}
