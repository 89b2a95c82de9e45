import { getCountry, getCurrencies, getLocales, getTimeZone } from 'react-native-localize';

export interface DeviceLocale {
  getLanguageTag(): string;
  /** ISO 3166-1 alpha-2. */
  getCountry(): string;
  /** ISO 4217. */
  getCurrency(): string;
  getTimeZone(): string;
}

export function createNativeDeviceLocale(): DeviceLocale {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
    getCountry,
    getCurrency: () => getCurrencies()[0] ?? 'BRL',
    getTimeZone,
  };
}
