import { createStore } from 'zustand/vanilla';

import { createAppData } from 'domain/appData';
import { createStoreContext } from 'store/createStoreContext';
import { createBackupSlice } from 'store/slices/backupSlice';
import { createCompanionSlice } from 'store/slices/companionSlice';
import { createDoseSlice } from 'store/slices/doseSlice';
import { createLifecycleSlice } from 'store/slices/lifecycleSlice';
import { createLimitGroupSlice } from 'store/slices/limitGroupSlice';
import { createMedicationSlice } from 'store/slices/medicationSlice';
import { createPreferenceSlice } from 'store/slices/preferenceSlice';
import { createReminderSlice } from 'store/slices/reminderSlice';

/** Creates the app's store. Each slice adds the actions of one subject, and registers that subject's effect. */
export function createAppStore(services) {
  return createStore((setState, getState) => {
    const context = createStoreContext({ services, getState, setState });
    return {
      /** 'loading', 'ready', or 'recovery' after a failed read. */
      loadStatus: 'loading',
      data: createAppData(),
      /** The time that screens show. It changes with each commit, so no screen pairs new data with an old time. */
      now: Date.now(),
      logEntries: [],
      ...createLifecycleSlice(context),
      ...createPreferenceSlice(context),
      ...createMedicationSlice(context),
      ...createDoseSlice(context),
      ...createLimitGroupSlice(context),
      ...createReminderSlice(context),
      ...createCompanionSlice(context),
      ...createBackupSlice(context),
    };
  });
}
