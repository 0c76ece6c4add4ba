import { Platform } from 'react-native';

/** From iOS 26 the system draws glass behind header items and blurs content under the header. */
export const hasLiquidGlass: boolean =
  Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) >= 26;
