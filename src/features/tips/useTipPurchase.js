import { useState } from 'react';

import { useAppStore, useServices } from 'contexts/AppContext';
import { useSubmit } from 'hooks/useSubmit';

/** Returns { outcome, isPurchasing, purchaseTip }. outcome is null, 'purchased', 'pending', 'cancelled' or 'failed'. */
export function useTipPurchase() {
  const { tipStore } = useServices();
  const logWarning = useAppStore((state) => state.logWarning);
  const [outcome, setOutcome] = useState(null);

  function handleFailure() {
    logWarning('Tip purchase failed');
    setOutcome('failed');
  }

  const { submit, isSubmitting } = useSubmit((productId) => {
    setOutcome(null);
    return tipStore.purchaseProduct(productId).then(setOutcome, handleFailure);
  });

  return { outcome, isPurchasing: isSubmitting, purchaseTip: submit };
}
