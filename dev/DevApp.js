import uniqueId from 'lodash/uniqueId';
import { useEffect, useState } from 'react';

import { App } from 'App';
import { createAppStore } from 'store/createAppStore';
import { seedStorage } from 'test/createTestStore';

import { createDevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';

/** Browser tests set this global before the page loads: { collections?, storageEntries?, deviceSettings? }. */
const testOptions = globalThis.sincedoseTestOptions;

/** With collections or storageEntries the app runs on in-memory storage. Otherwise its data survives a reload. */
async function createAppInstance({ collections, storageEntries = collections && [], deviceSettings } = {}) {
  const services = createDevServices({ storageEntries, deviceSettings });
  if (collections) {
    await seedStorage(services, collections);
  }
  const instance = { id: uniqueId(), services, store: createAppStore(services) };
  // Browser tests control the fakes through this global.
  globalThis.sincedose = instance;
  return instance;
}

export function DevApp() {
  const [instance, setInstance] = useState(null);

  useEffect(() => {
    createAppInstance(testOptions).then(setInstance);
  }, []);

  if (!instance) {
    return null;
  }
  const { id, services, store } = instance;
  const restartApp = (options) => createAppInstance(options).then(setInstance);
  return (
    <>
      <App key={id} services={services} store={store} />
      {!testOptions && <DevPanel services={services} store={store} onRestart={restartApp} />}
    </>
  );
}
