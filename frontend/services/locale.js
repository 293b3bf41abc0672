import { getLocales } from 'expo-localization';
import { uses12HourClock } from './hourCycle';

export function createLocale() {
  return {
    getDeviceFormat: () => ({
      clockFormat: uses12HourClock() ? '12h' : '24h',
      temperatureUnit: getLocales()[0].temperatureUnit ?? 'celsius',
    }),
  };
}
