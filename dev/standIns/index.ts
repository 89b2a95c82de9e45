import type { Adapters } from '../../src/adapters/types';
import { createPreviewAudioFiles } from './audioFiles';
import { createWebCipher } from './cipher';
import { previewDateTimePicker } from './dateTimePicker';
import { createPreviewDeviceLock } from './deviceLock';
import { createPreviewFilePicker } from './filePicker';
import { createPreviewHealthStore } from './healthStore';
import { createPreviewRecorder } from './recorder';
import { createPreviewSharing } from './sharing';
import { openPreviewDatabase, previewSecrets } from './storage';
import { previewConnectivity, previewDeviceLocale, previewLifecycle } from './system';

export function createPreviewAdapters(): Adapters {
  return {
    serverUrl: `${location.origin}/api`,
    audioFiles: createPreviewAudioFiles(),
    cipher: createWebCipher(),
    connectivity: previewConnectivity,
    dateTimePicker: previewDateTimePicker,
    deviceLocale: previewDeviceLocale,
    deviceLock: createPreviewDeviceLock(),
    filePicker: createPreviewFilePicker(),
    healthStore: createPreviewHealthStore(),
    lifecycle: previewLifecycle,
    openDatabase: openPreviewDatabase,
    recorder: createPreviewRecorder(),
    secrets: previewSecrets,
    sharing: createPreviewSharing(),
  };
}
