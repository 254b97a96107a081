import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Dimensions, Platform } from 'react-native';

import { NativeDateTimePicker } from 'services/NativeDateTimePicker';
import { readAppInfo } from 'services/readAppInfo';
import { readRegionSettings } from 'services/readRegionSettings';
import { createFakeDevice } from 'test/fakes/createFakeDevice';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { createFakeStorage } from 'test/fakes/createFakeStorage';

import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { createBrowserFiles } from './fakes/createBrowserFiles';
import { createBrowserPrinter } from './fakes/createBrowserPrinter';

function createBrowserServices() {
  return { DateTimePicker: BrowserDateTimePicker, files: createBrowserFiles(), printer: createBrowserPrinter() };
}

/** With storageEntries, storage is in memory and starts with those [key, value] pairs. */
export function createDevServices({ storageEntries, deviceSettings }) {
  const { fontScale } = Dimensions.get('window');
  return createFakeServices({
    storage: storageEntries ? createFakeStorage(storageEntries) : AsyncStorage,
    createId: randomUUID,
    appInfo: readAppInfo(),
    device: createFakeDevice({ fontScale, ...readRegionSettings(), ...deviceSettings }),
    ...(Platform.OS === 'web' ? createBrowserServices() : { DateTimePicker: NativeDateTimePicker }),
  });
}
