import type { AudioFiles } from './audioFiles';
import type { Cipher } from './cipher';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { DeviceLock } from './deviceLock';
import type { FilePicker } from './filePicker';
import type { HealthStore } from './healthStore';
import type { OpenDatabase } from './keyValueDatabase';
import type { Lifecycle } from './lifecycle';
import type { Recorder } from './recorder';
import type { SecretStore } from './secretStore';
import type { Sharing } from './sharing';

/** Every device capability. The entry point builds these and hands them to `App`. */
export interface Adapters {
  serverUrl: string;
  audioFiles: AudioFiles;
  cipher: Cipher;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  healthStore: HealthStore;
  lifecycle: Lifecycle;
  openDatabase: OpenDatabase;
  recorder: Recorder;
  secrets: SecretStore;
  sharing: Sharing;
}
