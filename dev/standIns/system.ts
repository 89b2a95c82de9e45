import type { Connectivity } from '../../src/adapters/connectivity';
import type { DeviceLocale } from '../../src/adapters/deviceLocale';
import type { Lifecycle } from '../../src/adapters/lifecycle';
import { defineControl } from '../preview/device';

const connection = defineControl('connection', 'Connection', ['online', 'offline']);
const lifecycle = defineControl('lifecycle', 'App state', ['active', 'inactive', 'background']);

export const previewConnectivity: Connectivity = {
  isOnline: () => connection.getValue() === 'online',
  subscribe: connection.subscribe,
};

export const previewLifecycle: Lifecycle = {
  getState: lifecycle.getValue,
  subscribe: lifecycle.subscribe,
};

export const previewDeviceLocale: DeviceLocale = {
  getLanguageTag: () => navigator.language,
  getCountry: () => 'BR',
  getCurrency: () => 'BRL',
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
