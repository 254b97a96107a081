import { useEffect, useState } from 'react';

import { useServices } from 'contexts/AppContext';
import { listCompletions } from 'domain/drugs/completions';
import { listRankedProducts } from 'domain/drugs/products';
import { useDebouncedValue } from 'hooks/useDebouncedValue';
import { normalizeText } from 'utils/text';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

/** Returns text once it has not changed for DEBOUNCE_MS, or '' while it is too short to search for. */
function useDebouncedQuery(text) {
  const query = text.length < MIN_QUERY_LENGTH ? '' : text;
  return useDebouncedValue(query, query === '' ? 0 : DEBOUNCE_MS);
}

/** Returns the display names: null until the first load has ended, and empty if it failed. Each search tries again. */
function useDisplayNames(query, attemptCount) {
  const { drugSearch } = useServices();
  const [displayNames, setDisplayNames] = useState(null);
  useEffect(() => {
    if (query !== '') {
      drugSearch.loadDisplayNames().then(setDisplayNames, () => setDisplayNames([]));
    }
  }, [drugSearch, query, attemptCount]);
  return displayNames;
}

/** Returns { concepts, hasFailed } for name, or null while its request is pending. A newer name cancels the request. */
function useConceptResponse(name, attemptCount) {
  const { drugSearch } = useServices();
  const [response, setResponse] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    function storeResponse(concepts, hasFailed) {
      if (!controller.signal.aborted) {
        setResponse({ name, attemptCount, concepts, hasFailed });
      }
    }
    if (name !== '') {
      drugSearch.findConcepts(name, { signal: controller.signal }).then(
        (concepts) => storeResponse(concepts, false),
        () => storeResponse([], true),
      );
    }
    return () => controller.abort();
  }, [drugSearch, name, attemptCount]);
  return response?.name === name && response.attemptCount === attemptCount ? response : null;
}

function getSearchStatus({ query, displayNames, response }) {
  if (query === '') {
    return 'idle';
  }
  if (response === null) {
    return 'loading';
  }
  if (response.hasFailed) {
    return 'unavailable';
  }
  if (response.concepts.length > 0) {
    return 'results';
  }
  // RxNorm finds nothing for a prefix, so an empty response is not final until the display names have loaded.
  return displayNames === null ? 'loading' : 'empty';
}

/**
 * Searches for the selected completion of text, or for text itself while it has none.
 * status is 'idle', 'loading', 'results', 'empty' or 'unavailable'.
 */
export function useDrugSearch(text) {
  const query = useDebouncedQuery(normalizeText(text));
  const [attemptCount, setAttemptCount] = useState(1);
  const [selection, setSelection] = useState(null);

  const displayNames = useDisplayNames(query, attemptCount);
  const completions = displayNames && query !== '' ? listCompletions(displayNames, query) : [];
  const searchedName = selection?.query === query ? selection.name : (completions[0] ?? query);
  const response = useConceptResponse(searchedName, attemptCount);

  return {
    status: getSearchStatus({ query, displayNames, response }),
    products: response ? listRankedProducts(response.concepts, query) : [],
    completions,
    searchedName,
    selectCompletion: (name) => setSelection({ query, name }),
    retrySearch: () => setAttemptCount(attemptCount + 1),
  };
}
