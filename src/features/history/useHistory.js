import { useMemo, useState } from 'react';

import { useAppStore } from 'contexts/AppContext';
import { EMPTY_HISTORY_FILTER, getHistoryPage, HISTORY_PAGE_SIZE } from 'domain/history/historyPage';
import { findMedication } from 'domain/records';
import { listHistoryRows } from 'features/history/listHistoryRows';
import { useDebouncedValue } from 'hooks/useDebouncedValue';
import { useStoreWhileFocused } from 'hooks/useStoreWhileFocused';
import { selectData, selectToday } from 'store/selectors';

/** Long enough for the field to show a keystroke before the rows render. */
const SEARCH_DEBOUNCE_MS = 30;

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

/** Memoized on the fields of the filter, so that the text of the search field alone does not recompute it. */
function useHistoryPage(data, { medicationId, query, lastDay }, { today, minEntryCount }) {
  return useMemo(() => {
    const appliedFilter = { medicationId, query, lastDay };
    const { days, entryCount, hasMore } = getHistoryPage(data, appliedFilter, { today, minEntryCount });
    return { appliedFilter, rows: listHistoryRows(days), entryCount, hasMore };
  }, [data, medicationId, query, lastDay, today, minEntryCount]);
}

/** The filter and the rows of the History tab. Each new params object, { medicationId?, day? }, resets the filter. */
export function useHistory(params) {
  const data = useStoreWhileFocused(selectData);
  const today = useAppStore(selectToday);
  const [state, setState] = useState(() => createState(params, today));
  if (state.params !== params) {
    setState(createState(params, today));
  }

  const filter = omitMissingMedication(state.filter, data);
  // Not useDeferredValue: FlashList mutates its layout during render, and throws after an interrupted change of data.
  const debouncedQuery = useDebouncedValue(filter.query, SEARCH_DEBOUNCE_MS);
  const query = filter.query === '' ? '' : debouncedQuery;
  const page = useHistoryPage(data, { ...filter, query }, { today, minEntryCount: state.minEntryCount });

  function updateFilter(changes) {
    setState((current) => ({
      ...current,
      filter: { ...current.filter, ...changes },
      minEntryCount: HISTORY_PAGE_SIZE,
    }));
  }

  function loadMoreRows() {
    if (page.hasMore) {
      setState((current) => ({ ...current, minEntryCount: page.entryCount + HISTORY_PAGE_SIZE }));
    }
  }

  return {
    data,
    today,
    filter,
    /** The filter that produced rows. */
    appliedFilter: page.appliedFilter,
    rows: page.rows,
    hasMoreRows: page.hasMore,
    updateFilter,
    loadMoreRows,
  };
}
