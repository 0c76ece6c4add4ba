import { Platform } from 'react-native';

/** Returns the URL that shows a labelled position in the phone's maps app. */
export function buildMapUrl(label: string, lat: number, lng: number): string {
  if (Platform.OS === 'android') {
    // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
    return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
  }
  return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(label)}`;
}
