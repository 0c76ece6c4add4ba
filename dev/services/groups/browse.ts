import type { BrowseServices } from '@/services/groups/browse';

import { fakeDateTimePicker } from '../fakeDateTimePicker';
import { fakeMap } from '../fakeMap';
import { fakeOptionPicker } from '../fakeOptionPicker';

export const browseFakes: BrowseServices = {
  dateTimePicker: fakeDateTimePicker,
  map: fakeMap,
  optionPicker: fakeOptionPicker,
};
