import { act, screen } from '@testing-library/react-native';

import { NATIVE_DISMISSAL_MS } from 'hooks/useModal';
import { buildDose, buildMedication } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';
import { listDoses } from 'test/createTestStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { advanceTime, enterText, longPressButton, openTab, pressButton, renderApp, settleApp } from 'test/renderApp';

const ibuprofen = buildMedication({ minIntervalHours: 6 });
const syrups = ['Day syrup', 'Night syrup'].map((clinicalName) =>
  buildMedication({ clinicalName, nickname: null, defaultAmount: 10, unit: 'mL' }),
);
const medications = [ibuprofen, ...syrups];

async function openVoiceScreen(collections = {}, services = createFakeServices()) {
  const app = await renderApp({ medications, ...collections }, services);
  await openTab('Settings');
  await pressButton('Voice and watch');
  return app;
}

async function runCommand(text) {
  await enterText('Command', text);
  await pressButton('Run command');
}

async function openUrl(services, url) {
  await act(async () => services.deepLinks.openUrl(url));
  await settleApp();
}

describe('Voice and watch', () => {
  it('saves a dose, then reads it back with the limit that it crossed', async () => {
    const { store } = await openVoiceScreen({ doseEvents: [buildDose(ibuprofen, { hoursAgo: 1 })] });

    await runCommand('Log half an ibuprofen');

    expect(listDoses(store)[1]).toMatchObject({ amount: 0.5, source: 'voice' });
    expect(screen.getByText('Logged 0.5 tablet')).toBeOnTheScreen();
    expect(screen.getByText(/Ibuprofen.*Sooner than your spacing/s)).toBeOnTheScreen();
  });

  it('saves only after the user has chosen the medication and confirmed an unlikely amount', async () => {
    const { store } = await openVoiceScreen();

    await runCommand('Log fifty ml of syrup');
    await pressButton(/^Night syrup/);
    expect(listDoses(store)).toEqual([]);
    await pressButton('Log 50 mL');

    expect(listDoses(store)).toMatchObject([{ medicationId: syrups[1].id, amount: 50 }]);
  });

  it('keeps the text of a command with an unknown name', async () => {
    await openVoiceScreen();

    await runCommand('Log aspirin');

    expect(screen.getByText('No medication named aspirin')).toBeOnTheScreen();
    expect(screen.getByLabelText('Command')).toHaveDisplayValue('Log aspirin');
  });

  it('checks the watch again after a failure', async () => {
    const services = createFakeServices();
    services.companion.setFailingMethod('getWatchState');
    await openVoiceScreen({}, services);
    services.companion.setFailingMethod(null);

    await pressButton('Check again');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  it('prefills the Log sheet at launch, and only a tap saves', async () => {
    const services = createFakeServices();
    services.deepLinks.openUrl('sincedose://log?medication=ibuprofen&amount=one');

    const { store } = await renderApp({ medications }, services);
    expect(listDoses(store)).toEqual([]);
    await pressButton('Save 1 tablet');

    expect(listDoses(store)).toMatchObject([{ amount: 1, source: 'voice' }]);
  });

  it('replaces the answer to an earlier link', async () => {
    const { services } = await renderApp({ medications });

    await openUrl(services, 'sincedose://last?medication=%E0%A4%A');
    expect(screen.getByText(/^No medication named/)).toBeOnTheScreen();
    await openUrl(services, 'sincedose://total?medication=day+syrup');
    await advanceTime(NATIVE_DISMISSAL_MS);

    expect(screen.getByText('You haven’t logged Day syrup today.')).toBeOnTheScreen();
  });

  it('waits for an open Log sheet', async () => {
    const { services } = await renderApp({ medications });
    await pressButton('Log Ibuprofen');

    await openUrl(services, 'sincedose://list');
    expect(screen.queryByText('Your medications')).toBeNull();
    await pressButton('Save 2 tablets');
    await advanceTime(NATIVE_DISMISSAL_MS);

    expect(screen.getByText('Your medications')).toBeOnTheScreen();
  });

  it('shows and announces nothing while the app is locked', async () => {
    const services = createFakeServices();
    services.authentication.setResult('failure');
    await renderApp({ medications, preferences: { appLockEnabled: true } }, services);

    await openUrl(services, 'sincedose://last?medication=ibuprofen');

    expect(screen.queryByText(/Ibuprofen/)).toBeNull();
    expect(services.device.announcements).toEqual([]);
  });
});

it('shows the limit that a watch dose crossed until the user dismisses it', async () => {
  const services = createFakeServices();
  services.companion.addInboxEntry(buildInboxEntry(ibuprofen));
  await renderApp({ medications, doseEvents: [buildDose(ibuprofen, { hoursAgo: 1 })] }, services);
  expect(screen.getByText('Logged 2 tablets of Ibuprofen from your watch at 3:40 PM')).toBeOnTheScreen();
  expect(screen.getByText(/^Sooner than your spacing/)).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Sooner than your spacing/)).toBeNull();
});

describe('a watch dose that could not be saved', () => {
  async function renderWithPendingDose() {
    const app = await renderApp({ medications: [ibuprofen] });
    app.services.storage.failWhen(() => true);
    await act(async () => app.services.companion.addInboxEntry(buildInboxEntry(ibuprofen)));
    await settleApp();
    app.services.storage.stopFailing();
    return app;
  }

  it('counts toward the badge', async () => {
    await renderWithPendingDose();

    expect(screen.getByText('A dose isn’t saved yet')).toBeOnTheScreen();
    expect(screen.getByText('Wait 6h')).toBeOnTheScreen();
  });

  it('counts toward the warning of the Log sheet', async () => {
    await renderWithPendingDose();
    await pressButton('Log Ibuprofen');

    await pressButton('Save 2 tablets');

    expect(screen.getByRole('button', { name: 'Log anyway' })).toBeOnTheScreen();
  });

  it('counts toward the warning in the toast of a quick log', async () => {
    await renderWithPendingDose();

    await longPressButton('Log Ibuprofen');

    expect(screen.getByText(/^Ibuprofen · Today.*Sooner than your spacing/s)).toBeOnTheScreen();
  });

  it('is saved after a quick log', async () => {
    const { store } = await renderWithPendingDose();

    await longPressButton('Log Ibuprofen');

    expect(listDoses(store).map(({ source }) => source)).toEqual(['watch', 'quicklog']);
  });
});
