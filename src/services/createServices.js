import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createAuthentication } from 'services/createAuthentication';
import { createCompanion } from 'services/createCompanion';
import { createDeepLinks } from 'services/createDeepLinks';
import { createDevice } from 'services/createDevice';
import { createFiles } from 'services/createFiles';
import { createHaptics } from 'services/createHaptics';
import { createNotifeeScheduler } from 'services/createNotifeeScheduler';
import { createPrinter } from 'services/createPrinter';
import { createRxNormDrugSearch } from 'services/createRxNormDrugSearch';
import { createTipStore } from 'services/createTipStore';
import { NativeDateTimePicker } from 'services/NativeDateTimePicker';
import { readAppInfo } from 'services/readAppInfo';

export function createServices() {
  return {
    storage: AsyncStorage,
    createId: randomUUID,
    appInfo: readAppInfo(),
    device: createDevice(),
    haptics: createHaptics(),
    authentication: createAuthentication(),
    DateTimePicker: NativeDateTimePicker,
    drugSearch: createRxNormDrugSearch({ storage: AsyncStorage }),
    notificationScheduler: createNotifeeScheduler(),
    files: createFiles(),
    printer: createPrinter(),
    companion: createCompanion(),
    deepLinks: createDeepLinks(),
    tipStore: createTipStore(),
  };
}
