import { screen } from '@testing-library/react-native';

import { buildDose, buildMedication } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { launchApp, longPressButton, pressButton, renderApp } from 'test/renderApp';

it('check 1: shows the empty state after the disclaimer is accepted on a fresh install', async () => {
  await launchApp();
  expect(screen.getByText('This app gives no medical advice')).toBeOnTheScreen();

  await pressButton('Accept and continue');

  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add medication' })).toBeOnTheScreen();
});

it('check 4: saves the default dose, deducts stock and offers undo on a long press', async () => {
  const { store } = await renderApp({ medications: [buildMedication({ defaultAmount: 2, stock: 20 })] });

  await longPressButton('Log Ibuprofen');

  expect(listDoses(store)).toMatchObject([{ amount: 2, unit: 'tablet', source: 'quicklog' }]);
  expect(screen.getByText('18 left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('check 5: warns about spacing, and saves on "Log anyway"', async () => {
  const medication = buildMedication({ minIntervalHours: 6 });
  const doseEvents = [buildDose(medication, { hoursAgo: 2 })];
  const { store } = await renderApp({ medications: [medication], doseEvents });

  await pressButton('Log Ibuprofen');
  await pressButton('Save 2 tablets');
  expect(screen.getByText('Sooner than your spacing')).toBeOnTheScreen();
  expect(listDoses(store)).toHaveLength(1);

  await pressButton('Log anyway');
  expect(listDoses(store)).toHaveLength(2);
});

it('check 6: shows "Daily max reached" when the total equals dailyMax', async () => {
  const medication = buildMedication({ dailyMax: 8 });
  const doseEvents = [
    buildDose(medication, { hoursAgo: 9, amount: 4 }),
    buildDose(medication, { hoursAgo: 1, amount: 4 }),
  ];

  await renderApp({ medications: [medication], doseEvents });

  expect(screen.getByText('Daily max reached')).toBeOnTheScreen();
});
