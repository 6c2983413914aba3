// @ts-check
import * as notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import {
  AppRegistry,
  Linking,
  Platform,
  Share,
  TurboModuleRegistry,
} from 'react-native';
import blobUtil from 'react-native-blob-util';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import permissions from 'react-native-permissions';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';

import { App } from './App';
import { name as appName } from './app.json';
import { resolveApiUrl } from './src/config/apiUrl';
import { createAlerts } from './src/services/native/alerts';
import { createAndroidDateTimePicker } from './src/services/native/androidDateTimePicker';
import { createConnectivity } from './src/services/native/connectivity';
import { createExternalApps } from './src/services/native/externalApps';
import { createFiles } from './src/services/native/files';
import { createIosDateTimePicker } from './src/services/native/iosDateTimePicker';
import { createKeepAwake } from './src/services/native/keepAwake';
import { getDeviceLocale } from './src/services/native/locale';
import { createLocation } from './src/services/native/location';
import { createSecureStorage } from './src/services/native/secureStorage';
import { createWebContent } from './src/services/native/webContent';

const platform = Platform.OS;
const storage = createAsyncStorage('vanward');
/** @type {{ getConstants(): { scriptURL: string } }} */
const sourceCode = TurboModuleRegistry.getEnforcing('SourceCode');
const apiUrl = resolveApiUrl({
  // @ts-expect-error The app has no Node types. Babel inlines the value at build time.
  configuredUrl: process.env.VANWARD_API_URL,
  bundleUrl: sourceCode.getConstants().scriptURL,
});

/** @type {import('./src/services/deviceServices').DeviceServices} */
const services = {
  apiUrl,
  clock: { now: Date.now },
  storage,
  secureStorage: createSecureStorage(keychain),
  connectivity: createConnectivity(NetInfo, apiUrl),
  getLocale: () => getDeviceLocale(localize),
  alerts: createAlerts({ notifee, linking: Linking, storage, platform }),
  location: createLocation({ geolocation: Geolocation, permissions, platform }),
  files: createFiles({
    imagePicker,
    documentPicker,
    blobUtil,
    share: Share,
    platform,
  }),
  externalApps: createExternalApps({
    linking: Linking,
    share: Share,
    platform,
  }),
  keepAwake: createKeepAwake(keepAwake),
  DateTimePicker:
    platform === 'android'
      ? createAndroidDateTimePicker(DateTimePickerAndroid)
      : createIosDateTimePicker(NativePicker),
  WebContent: createWebContent(WebView),
  initialSafeAreaMetrics: initialWindowMetrics,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
