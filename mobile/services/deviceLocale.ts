import { getLocales } from 'expo-localization';

import type { Locale } from '@/types/api';

/** Returns the first of the user's preferred languages that the app supports, else English. */
export function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'fi' || code === 'en') ?? 'en';
}
