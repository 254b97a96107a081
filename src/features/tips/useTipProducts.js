import { useEffect, useState } from 'react';

import { useAppStore, useServices } from 'contexts/AppContext';

const LOADING_STATE = { status: 'loading', products: [] };

/** Returns { status, products, reloadProducts }. status is 'loading', 'ready', 'unavailable' or 'failed'. */
export function useTipProducts() {
  const { tipStore } = useServices();
  const logWarning = useAppStore((state) => state.logWarning);
  const [{ status, products }, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    tipStore.getProducts().then(
      (loadedProducts) => {
        setState({ status: loadedProducts.length > 0 ? 'ready' : 'unavailable', products: loadedProducts });
      },
      () => {
        logWarning('Tip products could not be loaded');
        setState({ status: 'failed', products: [] });
      },
    );
  }, [status, tipStore, logWarning]);

  return { status, products, reloadProducts: () => setState(LOADING_STATE) };
}
