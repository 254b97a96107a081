import { screen } from '@testing-library/react-native';

import { buildSharedLimit } from 'test/buildSharedLimit';
import { enterText, pressButton, pressControl, renderApp, settleApp } from 'test/renderApp';

const { regular, collections } = buildSharedLimit();

async function saveSecondAcetaminophenProduct() {
  const app = await renderApp({ medications: [regular] });
  await pressButton('Add medication');
  await enterText('Search by name or brand', 'tylenol');
  await pressButton(/^acetaminophen 500 MG/);
  await enterText('Nickname (optional)', 'Tylenol');
  await enterText('Amount', '2');
  await pressButton('Save');
  await settleApp();
  return app;
}

async function openSharedLimits(overrides) {
  const app = await renderApp({ ...collections, ...overrides });
  await pressButton(/^Regular\./);
  await pressButton('Shared limits');
  return app;
}

it('opens an accepted offer with the members chosen and the numbers blank', async () => {
  await saveSecondAcetaminophenProduct();

  await pressButton('Set a limit for acetaminophen');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  for (const label of ['Daily maximum', 'Regular, mg per tablet', 'Tylenol, mg per tablet']) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  }
});

it('saves an accepted offer and returns to the list', async () => {
  const { store } = await saveSecondAcetaminophenProduct();
  await pressButton('Set a limit for acetaminophen');
  await enterText('Daily maximum', '3000');
  await enterText('Regular, mg per tablet', '325');
  await enterText('Tylenol, mg per tablet', '500');

  await pressButton('Save');

  expect(store.getState().data.limitGroups).toMatchObject([
    { name: 'Acetaminophen', unit: 'mg', dailyMax: 3000, members: [{ amountPerUnit: 325 }, { amountPerUnit: 500 }] },
  ]);
  expect(screen.getByRole('button', { name: 'Log Tylenol' })).toBeOnTheScreen();
});

it('returns to the list when the offer is declined', async () => {
  await saveSecondAcetaminophenProduct();

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Log Tylenol' })).toBeOnTheScreen();
});

it('lists the shared spacing that was just added', async () => {
  await openSharedLimits({ limitGroups: [] });
  await pressButton('Add shared limit');
  await enterText('Name', 'Painkillers');
  await pressControl('checkbox', /^Extra/);
  await enterText('Interval between different medications, hours', '3');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit Painkillers' })).toBeOnTheScreen();
  expect(screen.getByText('3 hours')).toBeOnTheScreen();
});

it.each([
  ['It’s a new product', '1000 of 3000 mg'],
  ['It corrects a mistake', '1300 of 3000 mg'],
])('after a new amount per unit and the answer "%s" shows %s', async (answer, expectedUsage) => {
  await openSharedLimits();
  await pressButton('Edit Acetaminophen');
  await enterText('Extra, mg per tablet', '650');
  await pressButton('Save');

  await pressButton(answer);

  expect(screen.getByText(expectedUsage)).toBeOnTheScreen();
});

it('deletes a shared limit after asking', async () => {
  await openSharedLimits();
  await pressButton('Edit Acetaminophen');
  await pressButton('Delete shared limit');

  await pressButton('Delete');

  expect(screen.getByText('No shared limits yet')).toBeOnTheScreen();
});
