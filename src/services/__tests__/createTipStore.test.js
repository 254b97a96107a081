import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { TIP_PRODUCT_IDS } from 'domain/tips';
import { createTipStore } from 'services/createTipStore';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createTipStoreOn(platform, nativeModule) {
  jest.replaceProperty(Platform, 'OS', platform);
  requireNativeModule.mockReturnValue(nativeModule);
  return createTipStore();
}

it('lists the products cheapest first, whatever order StoreKit returns', async () => {
  const tipStore = createTipStoreOn('ios', { getTipProducts: async (ids) => ids.map((id) => ({ id })).reverse() });

  const products = await tipStore.getProducts();

  expect(products.map(({ id }) => id)).toEqual([TIP_PRODUCT_IDS.small, TIP_PRODUCT_IDS.medium, TIP_PRODUCT_IDS.large]);
});

it('has no products on Android, whose module has no tip functions', async () => {
  await expect(createTipStoreOn('android', {}).getProducts()).resolves.toEqual([]);
});

it('resolves with the outcome of the native purchase', async () => {
  const purchaseTip = jest.fn().mockResolvedValue('pending');

  const outcome = await createTipStoreOn('ios', { purchaseTip }).purchaseProduct(TIP_PRODUCT_IDS.large);

  expect(purchaseTip).toHaveBeenCalledWith(TIP_PRODUCT_IDS.large);
  expect(outcome).toBe('pending');
});
