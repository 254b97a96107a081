import { createSequentialId } from 'test/builders';
import { createFakeAuthentication } from 'test/fakes/createFakeAuthentication';
import { createFakeCompanion } from 'test/fakes/createFakeCompanion';
import { createFakeDeepLinks } from 'test/fakes/createFakeDeepLinks';
import { createFakeDevice } from 'test/fakes/createFakeDevice';
import { createFakeDrugSearch } from 'test/fakes/createFakeDrugSearch';
import { createFakeFiles } from 'test/fakes/createFakeFiles';
import { createFakeHaptics } from 'test/fakes/createFakeHaptics';
import { createFakeNotificationScheduler } from 'test/fakes/createFakeNotificationScheduler';
import { createFakePrinter } from 'test/fakes/createFakePrinter';
import { createFakeStorage } from 'test/fakes/createFakeStorage';
import { createFakeTipStore } from 'test/fakes/createFakeTipStore';
import { FakeDateTimePicker } from 'test/fakes/FakeDateTimePicker';

export function createFakeServices(overrides = {}) {
  return {
    storage: createFakeStorage(),
    createId: createSequentialId,
    appInfo: { version: '1.0.0', sourceUrl: null },
    device: createFakeDevice(),
    haptics: createFakeHaptics(),
    authentication: createFakeAuthentication(),
    DateTimePicker: FakeDateTimePicker,
    drugSearch: createFakeDrugSearch(),
    notificationScheduler: createFakeNotificationScheduler(),
    files: createFakeFiles(),
    printer: createFakePrinter(),
    companion: createFakeCompanion(),
    deepLinks: createFakeDeepLinks(),
    tipStore: createFakeTipStore(),
    ...overrides,
  };
}
