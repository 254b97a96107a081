import { useDeferredValue, useMemo, useState } from 'react';

import { useAppStore } from 'contexts/AppContext';
import { EMPTY_HISTORY_FILTER, getHistoryPage, HISTORY_PAGE_SIZE } from 'domain/history/historyPage';
import { findMedication } from 'domain/records';
import { listHistoryRows } from 'features/history/listHistoryRows';
import { useStoreWhileFocused } from 'hooks/useStoreWhileFocused';
import { selectData, selectToday } from 'store/selectors';

function createState(params, today) {
  const { medicationId = null, day = today } = params ?? {};
  const filter = { ...EMPTY_HISTORY_FILTER, medicationId, lastDay: day < today ? day : null };
  return { params, filter, minEntryCount: HISTORY_PAGE_SIZE };
}

/** A deletion or an import can remove the selected medication. */
function omitMissingMedication(filter, data) {
  const isMissing = filter.medicationId !== null && !findMedication(data, filter.medicationId);
  return isMissing ? { ...filter, medicationId: null } : filter;
}

/** Memoized apart from the controls' state, so that a keystroke does not search before its deferred render. */
function useHistoryPage(data, { filter, minEntryCount }, today) {
  return useMemo(() => {
    const appliedFilter = omitMissingMedication(filter, data);
    const { days, entryCount, hasMore } = getHistoryPage(data, appliedFilter, { today, minEntryCount });
    return { appliedFilter, rows: listHistoryRows(days), entryCount, hasMore };
  }, [data, filter, minEntryCount, today]);
}

/** The filter and the rows of the History tab. Each new params object, { medicationId?, day? }, resets the filter. */
export function useHistory(params) {
  const data = useStoreWhileFocused(selectData);
  const today = useAppStore(selectToday);
  const [state, setState] = useState(() => createState(params, today));
  if (state.params !== params) {
    setState(createState(params, today));
  }

  // The controls show a change at once, and the rows follow in a render that the next keystroke can interrupt.
  const deferredState = useDeferredValue(state);
  const page = useHistoryPage(data, deferredState, today);

  function updateFilter(changes) {
    setState((current) => ({
      ...current,
      filter: { ...current.filter, ...changes },
      minEntryCount: HISTORY_PAGE_SIZE,
    }));
  }

  function loadMoreRows() {
    if (page.hasMore && state === deferredState) {
      setState((current) => ({ ...current, minEntryCount: page.entryCount + HISTORY_PAGE_SIZE }));
    }
  }

  return {
    data,
    today,
    filter: omitMissingMedication(state.filter, data),
    /** The filter that produced rows. */
    appliedFilter: page.appliedFilter,
    rows: page.rows,
    hasMoreRows: page.hasMore,
    updateFilter,
    loadMoreRows,
  };
}
