import Constants from 'expo-constants';

import { deviceDateTimePicker } from '@/services/adapters/dateTimePicker';
import { createMapboxService } from '@/services/adapters/map';
import { deviceOptionPicker } from '@/services/adapters/optionPicker';
import type { BrowseServices } from '@/services/groups/browse';

export const browseAdapters: BrowseServices = {
  dateTimePicker: deviceDateTimePicker,
  map: createMapboxService(Constants.expoConfig?.extra?.mapboxAccessToken),
  optionPicker: deviceOptionPicker,
};
