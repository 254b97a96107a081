import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { LOG_KEY } from 'store/technicalLog';
import { getTimestampHoursAgo } from 'test/builders';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { openTab, pressButton, renderApp } from 'test/renderApp';

const LOG_ENTRIES = [
  { id: 1, at: getTimestampHoursAgo(24), level: 'info', message: 'Entry A' },
  { id: 2, at: getTimestampHoursAgo(2), level: 'warn', message: 'Entry B' },
  { id: 3, at: getTimestampHoursAgo(1), level: 'error', message: 'Entry C' },
];

async function openLogs(logEntries = LOG_ENTRIES) {
  const services = createFakeServices();
  await services.storage.setItem(LOG_KEY, JSON.stringify(logEntries));
  await renderApp({}, services);
  await openTab('Settings');
  await pressButton('Technical logs');
  return services;
}

it('lists the stored entries latest first, with level and time', async () => {
  await openLogs();

  const labels = screen.getAllByLabelText(/^Entry/).map((row) => row.props['aria-label']);

  expect(labels).toEqual(['Entry C, Error, 2:40 PM', 'Entry B, Warning, 1:40 PM', 'Entry A, Info, 3:40 PM']);
});

it('shows the entries before the latest 50 on request', async () => {
  await openLogs(times(51, (id) => ({ ...LOG_ENTRIES[0], id, message: `Entry ${id}` })));
  expect(screen.queryByText('Entry 0')).toBeNull();

  await pressButton('Show older entries');

  expect(screen.getByText('Entry 0')).toBeOnTheScreen();
});

it('shares the version and the entries as a text file', async () => {
  const { files } = await openLogs();

  await pressButton('Share logs');

  expect(files.sharedFiles).toMatchObject([{ fileName: 'sincedose-log-2027-01-09.txt', mimeType: 'text/plain' }]);
  expect(files.sharedFiles[0].text).toMatch(/^Sincedose 1\.0\.0 on /);
  expect(files.sharedFiles[0].text).toContain(
    '2027-01-09T18:40:00.000Z WARN  Entry B\n2027-01-09T19:40:00.000Z ERROR Entry C',
  );
});

it('shows an error when sharing fails', async () => {
  const { files } = await openLogs();
  files.failWhen(({ callName }) => callName === 'shareText');

  await pressButton('Share logs');

  expect(screen.getByText('Couldn’t share the logs. Try again.')).toBeOnTheScreen();
});

it('clears the stored entries after confirmation', async () => {
  const { storage } = await openLogs();

  await pressButton('Clear logs');
  await pressButton('Clear');

  expect(screen.getByText('No log entries')).toBeOnTheScreen();
  expect(await storage.getItem(LOG_KEY)).toBe('[]');
});
