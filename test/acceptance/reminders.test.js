import { act, screen } from '@testing-library/react-native';

import { buildMedication, NOW } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { deliverNotificationsUntil } from 'test/notificationHelpers';
import { longPressButton, openTab, pickDateTime, pressButton, renderApp } from 'test/renderApp';
import { MINUTE_MS } from 'utils/time';

it('check 8: shows "Medication reminder" for a hidden name, and adds a dose on "Mark as taken"', async () => {
  const { services, store } = await renderApp({ medications: [buildMedication({ defaultAmount: 2 })] });
  const { notificationScheduler: scheduler } = services;
  await openTab('Reminders');
  await pressButton('Add reminder');
  await pickDateTime(/^Time/, '15:41');
  expect(screen.getByRole('switch', { name: 'Hide name' })).toBeChecked();
  await pressButton('Save');

  await deliverNotificationsUntil(scheduler, NOW + MINUTE_MS);
  expect(scheduler.listDisplayed()).toMatchObject([{ title: 'Sincedose', body: 'Medication reminder' }]);

  await act(() => scheduler.pressAction(scheduler.listDisplayed()[0]));
  expect(listDoses(store)).toMatchObject([{ amount: 2, source: 'notification' }]);
});

it('check 9: shows one refill notification when stock falls to the threshold', async () => {
  const medication = buildMedication({ defaultAmount: 2, stock: 6, refillThreshold: 5 });
  const { services } = await renderApp({ medications: [medication] });

  await longPressButton('Log Ibuprofen');

  expect(services.notificationScheduler.history).toMatchObject([{ title: 'Refill reminder' }]);
});
