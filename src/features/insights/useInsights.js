import { useAppStore } from 'contexts/AppContext';
import { getInsights } from 'domain/statistics/insights';
import { useStoreWhileFocused } from 'hooks/useStoreWhileFocused';
import { selectData, selectToday } from 'store/selectors';

/** Returns the statistics of the last dayCount days. medicationId is null for all medications. */
export function useInsights(medicationId, dayCount) {
  const data = useStoreWhileFocused(selectData);
  const today = useAppStore(selectToday);
  return getInsights(data, { medicationId, dayCount, today });
}
