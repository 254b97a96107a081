import { LOG_KEY } from 'store/technicalLog';
import { createTestStore, launchStore } from 'test/createTestStore';

it('keeps the latest 500 entries across a restart', async () => {
  const { services, store } = await createTestStore();

  await Promise.all(Array.from({ length: 502 }, (_, index) => store.getState().logWarning('Event', { index })));

  const { logEntries } = (await launchStore(services)).getState();
  expect(logEntries).toHaveLength(500);
  expect(logEntries[0].message).toBe('Event (index=2)');
});

it('does not store text that is passed as a number', async () => {
  const { store } = await createTestStore();

  await store.getState().logWarning('Event', { value: 'Ibuprofen' });

  expect(store.getState().logEntries).toMatchObject([{ message: 'Event (value=NaN)' }]);
});

it('does not start recovery when only the log is damaged', async () => {
  const { services } = await createTestStore();
  await services.storage.setItem(LOG_KEY, '{damaged');

  expect((await launchStore(services)).getState().loadStatus).toBe('ready');
});
