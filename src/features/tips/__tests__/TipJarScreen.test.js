import { screen } from '@testing-library/react-native';

import { TIP_PRODUCT_IDS } from 'domain/tips';
import { openTab, pressButton, pressControl, renderApp } from 'test/renderApp';

async function openTipJar({ productsMode = 'products', purchaseMode = 'purchased' } = {}) {
  const { tipStore } = (await renderApp()).services;
  tipStore.setProductsMode(productsMode);
  tipStore.setPurchaseMode(purchaseMode);
  await openTab('Settings');
  await pressButton('Tip jar');
  return tipStore;
}

it.each([
  ['noResponse', 'Loading tips…'],
  ['unavailable', 'Tips aren’t available here'],
])('in products mode %s shows "%s"', async (productsMode, expectedText) => {
  await openTipJar({ productsMode });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads the products again after a failure', async () => {
  const tipStore = await openTipJar({ productsMode: 'failure' });
  tipStore.setProductsMode('products');

  await pressButton('Try again');

  expect(screen.getByRole('radio', { name: 'Small tip, $1.99' })).toBeChecked();
});

it('purchases the selected product and says thanks', async () => {
  const tipStore = await openTipJar();

  await pressControl('radio', 'Medium tip, $4.99');
  await pressButton('Tip $4.99');

  expect(tipStore.requestedProductIds).toEqual([TIP_PRODUCT_IDS.medium]);
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

it.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Tip cancelled. You weren’t charged.'],
  ['failure', 'The tip didn’t go through. Try again.'],
])('in purchase mode %s shows "%s"', async (purchaseMode, expectedText) => {
  await openTipJar({ purchaseMode });

  await pressButton('Tip $1.99');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('starts one purchase on a double tap', async () => {
  const tipStore = await openTipJar({ purchaseMode: 'noResponse' });

  await pressButton('Tip $1.99');
  await pressButton('Tip $1.99');

  expect(tipStore.requestedProductIds).toHaveLength(1);
});
