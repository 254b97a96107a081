import { fireEvent, screen } from '@testing-library/react-native';

import { buildDose, buildMedication, NOW } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { advanceTime, changeDeviceSettings, longPressButton, pressButton, renderApp, settleApp } from 'test/renderApp';
import { HOUR_MS, MINUTE_MS } from 'utils/time';

const medication = buildMedication({ strength: '200 mg', minIntervalHours: 6, dailyMax: 6, stock: 20 });
const otherMedication = buildMedication({ nickname: 'Inhaler' });

function renderList(doseFields = []) {
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  return renderApp({ medications: [medication, otherMedication], doseEvents });
}

describe('row', () => {
  it('is one spoken summary with units and durations spelled out', async () => {
    await renderList([{ hoursAgo: 4.5 }]);

    expect(screen.getByRole('button', { name: /^Ibuprofen\./ })).toHaveAccessibleName(
      'Ibuprofen. Wait 1 hour 30 minutes. Until 5:10 PM. 2 of 6 tablets in 24 hours. ' +
        'Last dose: 4 hours 30 minutes ago. Today: 2 tablets. Stock: 20 tablets left. Usual dose: 200 milligrams, 2 tablets',
    );
  });

  it('counts down as time passes', async () => {
    await renderList([{ hoursAgo: 5 }]);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Wait 59m')).toBeOnTheScreen();
  });

  it('updates on return to the foreground', async () => {
    const { services } = await renderList([{ hoursAgo: 1 }]);
    await changeDeviceSettings(services, { appState: 'background' });
    jest.setSystemTime(NOW + 3 * HOUR_MS);

    await changeDeviceSettings(services, { appState: 'active' });

    expect(screen.getByText('Wait 2h')).toBeOnTheScreen();
  });

  it('keeps its position when a dose is logged', async () => {
    await renderList();

    await longPressButton('Log Ibuprofen');

    expect(screen.getAllByRole('button', { name: /^Log / })[0]).toHaveAccessibleName('Log Ibuprofen');
  });
});

describe('quick log', () => {
  it('starts the whole wait at once', async () => {
    await renderList();

    await longPressButton('Log Ibuprofen');

    expect(screen.getByText('Wait 6h')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    const { services } = await renderList();

    await longPressButton('Log Ibuprofen');

    expect(services.haptics.playedFeedback).toEqual(['success']);
  });

  it('is undone from the toast', async () => {
    const { store } = await renderList();
    await longPressButton('Log Ibuprofen');

    await pressButton('Undo');

    expect(listDoses(store)).toEqual([]);
    expect(screen.getByText('20 left')).toBeOnTheScreen();
  });

  it('shows the toast for 5 seconds', async () => {
    await renderList();
    await longPressButton('Log Ibuprofen');

    await advanceTime(4800);
    expect(screen.getByText('Logged 2 tablets')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByText('Logged 2 tablets')).not.toBeOnTheScreen();
  });

  it('announces the toast and keeps it under a screen reader', async () => {
    const { services } = await renderList();
    await changeDeviceSettings(services, { isScreenReaderEnabled: true });

    await longPressButton('Log Ibuprofen');
    await advanceTime(6000);

    expect(services.device.announcements).toEqual([expect.stringContaining('Logged 2 tablets')]);
    expect(screen.getByText('Logged 2 tablets')).toBeOnTheScreen();
  });

  it('saves first and then warns', async () => {
    const { store } = await renderList([{ hoursAgo: 2 }]);

    await longPressButton('Log Ibuprofen');

    expect(listDoses(store)).toHaveLength(2);
    expect(screen.getByText(/Sooner than your spacing/)).toBeOnTheScreen();
  });

  it('keeps a warning past its timeout and a later toast', async () => {
    await renderList([{ hoursAgo: 2 }]);
    await longPressButton('Log Ibuprofen');

    await longPressButton('Log Inhaler');
    await advanceTime(6000);

    expect(screen.getByText(/Sooner than your spacing/)).toBeOnTheScreen();
  });

  it('says that the dose was not saved when the commit fails', async () => {
    const { services } = await renderList();
    services.storage.failWhen(({ type }) => type === 'write');

    await longPressButton('Log Ibuprofen');

    expect(screen.getByText('Dose not logged')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.queryByText('Logged 2 tablets')).not.toBeOnTheScreen();
  });

  it('has an accessibility action', async () => {
    const { store } = await renderList();

    fireEvent(screen.getByRole('button', { name: 'Log Ibuprofen' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'quickLog' },
    });
    await settleApp();

    expect(listDoses(store)).toMatchObject([{ source: 'quicklog' }]);
  });
});

it('restores an archived medication to the list', async () => {
  await renderApp({ medications: [buildMedication({ archived: true })] });
  await pressButton(/^Archived/);
  await pressButton(/^Ibuprofen/);

  await pressButton('Restore from archive');
  await pressButton('Back');
  await pressButton('Go to Medications');

  expect(screen.getByRole('button', { name: 'Log Ibuprofen' })).toBeOnTheScreen();
});

it('lists the medications that the first frame leaves out', async () => {
  const medications = Array.from({ length: 7 }, (_, index) => buildMedication({ nickname: `Tablet ${index}` }));

  await renderApp({ medications });

  expect(screen.getAllByRole('button', { name: /^Log Tablet/ })).toHaveLength(7);
});
