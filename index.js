// uuid reads crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAudioFiles } from './src/adapters/audioFiles';
import { createNativeCipher } from './src/adapters/cipher';
import { createNativeConnectivity } from './src/adapters/connectivity';
import { createNativeDateTimePicker } from './src/adapters/dateTimePicker';
import { createNativeDeviceLocale } from './src/adapters/deviceLocale';
import { createNativeDeviceLock } from './src/adapters/deviceLock';
import { createNativeFilePicker } from './src/adapters/filePicker';
import { createNativeHealthStore } from './src/adapters/healthStore';
import { openAsyncStorageDatabase } from './src/adapters/keyValueDatabase';
import { createNativeLifecycle } from './src/adapters/lifecycle';
import { createNativeRecorder } from './src/adapters/recorder';
import { createKeychainStore } from './src/adapters/secretStore';
import { createNativeSharing } from './src/adapters/sharing';
import { resolveServerUrl } from './src/config/serverUrl';

const serverUrl = resolveServerUrl(Config.SERVER_URL, !__DEV__);

const adapters = {
  serverUrl,
  audioFiles: createNativeAudioFiles(),
  cipher: createNativeCipher(),
  connectivity: createNativeConnectivity(serverUrl),
  dateTimePicker: createNativeDateTimePicker(),
  deviceLocale: createNativeDeviceLocale(),
  deviceLock: createNativeDeviceLock(),
  filePicker: createNativeFilePicker(),
  healthStore: createNativeHealthStore(),
  lifecycle: createNativeLifecycle(),
  openDatabase: openAsyncStorageDatabase,
  recorder: createNativeRecorder(),
  secrets: createKeychainStore(openAsyncStorageDatabase('installation')),
  sharing: createNativeSharing(),
};

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
