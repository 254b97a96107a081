import noop from 'lodash/noop';

import { TIP_PRODUCT_IDS } from 'domain/tips';

const PRODUCTS = [
  { id: TIP_PRODUCT_IDS.small, displayName: 'Small tip', displayPrice: '$1.99' },
  { id: TIP_PRODUCT_IDS.medium, displayName: 'Medium tip', displayPrice: '$4.99' },
  { id: TIP_PRODUCT_IDS.large, displayName: 'Large tip', displayPrice: '$9.99' },
];

/** Rejects in mode 'failure', never settles in mode 'noResponse', and resolves in any other. */
async function simulateRequest(mode) {
  if (mode === 'failure') {
    throw new Error('Injected TipStore failure');
  }
  if (mode === 'noResponse') {
    await new Promise(noop);
  }
}

export function createFakeTipStore() {
  const requestedProductIds = [];
  let productsMode = 'products';
  let purchaseMode = 'purchased';

  return {
    async getProducts() {
      await simulateRequest(productsMode);
      return productsMode === 'products' ? PRODUCTS : [];
    },
    async purchaseProduct(productId) {
      if (!PRODUCTS.some(({ id }) => id === productId)) {
        throw new Error(`Unknown product: productId=${productId}`);
      }
      requestedProductIds.push(productId);
      await simulateRequest(purchaseMode);
      return purchaseMode;
    },

    /** The argument of each purchaseProduct call. */
    requestedProductIds,
    /** mode is 'products', 'unavailable', 'failure' or 'noResponse'. */
    setProductsMode(mode) {
      productsMode = mode;
    },
    /** mode is 'purchased', 'pending', 'cancelled', 'failure' or 'noResponse'. */
    setPurchaseMode(mode) {
      purchaseMode = mode;
    },
  };
}
