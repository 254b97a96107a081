import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useAppStore, useServices } from 'contexts/AppContext';
import { createLogFile } from 'features/technicalLogs/createLogFile';
import { useSubmit } from 'hooks/useSubmit';
import { getLocalDay } from 'utils/time';

const PAGE_SIZE = 50;

/** Returns [{ day, entries }], with days and entries latest first. */
function groupByDay(logEntries) {
  const entriesByDay = groupBy(logEntries, (entry) => getLocalDay(Date.parse(entry.at)));
  return Object.entries(entriesByDay)
    .map(([day, entries]) => ({ day: Number(day), entries: entries.reverse() }))
    .sort((a, b) => b.day - a.day);
}

export function useTechnicalLogs() {
  const { appInfo, files } = useServices();
  const logEntries = useAppStore((state) => state.logEntries);
  const clearEntries = useAppStore((state) => state.clearLogEntries);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { submit, errorMessage } = useSubmit(() => {
    const system = `${Platform.OS} ${Platform.Version}`;
    return files.shareText(createLogFile(logEntries, { version: appInfo.version, system, now: Date.now() }));
  });

  return {
    days: groupByDay(logEntries.slice(-visibleCount)),
    hasOlderEntries: logEntries.length > visibleCount,
    shareErrorMessage: errorMessage && 'Couldn’t share the logs. Try again.',
    showOlderEntries: () => setVisibleCount(visibleCount + PAGE_SIZE),
    shareEntries: submit,
    clearEntries,
  };
}
