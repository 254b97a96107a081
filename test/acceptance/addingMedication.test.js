import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from 'test/renderApp';

it('check 2: shows the offline message, and saves a medication that is entered manually', async () => {
  const { services } = await renderApp();
  services.drugSearch.setMode('failure');

  await pressButton('Add medication');
  await enterText('Search by name or brand', 'ibu');
  expect(screen.getByText('Search unavailable offline – enter manually')).toBeOnTheScreen();

  await pressButton('Enter manually');
  await enterText('Clinical name', 'Ibuprofen');
  await enterText('Amount', '2');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Log Ibuprofen' })).toBeOnTheScreen();
});

it('check 3: fills in the clinical name and concept id of a picked result', async () => {
  const { store } = await renderApp();

  await pressButton('Add medication');
  await enterText('Search by name or brand', 'ibuprofen');
  await pressButton('ibuprofen 200 MG, Oral Tablet');
  expect(screen.getByText('ibuprofen 200 MG Oral Tablet')).toBeOnTheScreen();
  expect(screen.getByText('RxNorm 310965')).toBeOnTheScreen();

  await enterText('Amount', '2');
  await pressButton('Save');
  expect(store.getState().data.medications).toMatchObject([
    { clinicalName: 'ibuprofen 200 MG Oral Tablet', conceptId: '310965' },
  ]);
});
