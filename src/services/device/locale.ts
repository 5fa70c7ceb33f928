import { getCalendars, getLocales } from 'expo-localization';
import type { Language } from '../api/schema';

export interface DeviceLocale {
  language: Language;
  timeZone: string;
  uses24HourClock: boolean;
}

export function getDeviceLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  const language = getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'es');
  return {
    language: language ?? 'en',
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
