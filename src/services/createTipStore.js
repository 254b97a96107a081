import { requireNativeModule } from 'expo';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';

import { TIP_PRODUCT_IDS } from 'domain/tips';

const PRODUCT_IDS = Object.values(TIP_PRODUCT_IDS);

/** Creates the TipStore on StoreKit. Android has no products, because Google Play would need a billing library. */
export function createTipStore() {
  const nativeModule = requireNativeModule('Sincedose');
  return {
    /** Resolves with [{ id, displayName, displayPrice }], cheapest first. An empty list means tips are unavailable. */
    async getProducts() {
      const products = Platform.OS === 'ios' ? await nativeModule.getTipProducts(PRODUCT_IDS) : [];
      return sortBy(products, ({ id }) => PRODUCT_IDS.indexOf(id));
    },
    /** Resolves with 'purchased', 'pending' or 'cancelled'. */
    purchaseProduct: (productId) => nativeModule.purchaseTip(productId),
  };
}
