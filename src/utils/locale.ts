import { getLocales } from 'expo-localization';

/** The app's text is English, so dates and numbers follow the device's English locale, if any. */
export const formattingLocale: string =
  getLocales().find((locale) => locale.languageCode === 'en')?.languageTag ?? 'en-GB';
