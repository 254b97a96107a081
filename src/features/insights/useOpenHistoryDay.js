import { useOpenTab } from 'hooks/useOpenTab';

/** Returns openHistoryDay(day), which shows that day in History. medication is null for all medications. */
export function useOpenHistoryDay(medication) {
  const openTab = useOpenTab();
  const medicationId = medication?.id ?? null;
  return (day) => openTab('History', { medicationId, day });
}
