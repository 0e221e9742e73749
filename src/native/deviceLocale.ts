import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/services/types';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    // expo-localization numbers Sunday 1, and the app numbers it 0.
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
