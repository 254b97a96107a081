import { act, screen } from '@testing-library/react-native';

import { RELOAD_DELAY_MS } from 'contexts/ReloadContext';
import { DARK_COLORS } from 'styles/theme';
import { buildMedication } from 'test/builders';
import {
  advanceTime,
  changeDeviceSettings,
  launchApp,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from 'test/renderApp';

it('does not show the disclaimer again after a restart', async () => {
  const { services } = await launchApp();
  await pressButton('Accept and continue');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_COLORS.onSurface });
});

it('removes a warning that names a medication when all data is erased', async () => {
  await renderApp({ medications: [buildMedication({ maxDoseAmount: 1 })] });
  await longPressButton('Log Ibuprofen');
  await openTab('Settings');
  expect(screen.getByText(/Ibuprofen/)).toBeOnTheScreen();

  await pressButton('Erase all data');
  await pressButton('Erase everything');

  expect(screen.queryByText(/Ibuprofen/)).not.toBeOnTheScreen();
});

describe('after a change of time zone', () => {
  it('reloads after a delay', async () => {
    const { services } = await renderApp();

    await changeDeviceSettings(services, { timeZone: 'Europe/Berlin' });
    expect(services.device.reloadCount).toBe(0);

    await advanceTime(RELOAD_DELAY_MS);
    expect(services.device.reloadCount).toBe(1);
  });

  it('postpones the reload until the open sheet has closed', async () => {
    const { services } = await renderApp({ medications: [buildMedication()] });
    await pressButton('Log Ibuprofen');

    await changeDeviceSettings(services, { timeZone: 'Europe/Berlin' });
    await advanceTime(RELOAD_DELAY_MS);
    expect(services.device.reloadCount).toBe(0);

    await pressButton('Close');
    await advanceTime(RELOAD_DELAY_MS);
    expect(services.device.reloadCount).toBe(1);
  });
});

describe('after a render error', () => {
  let store, validData;

  beforeEach(async () => {
    ({ store } = await renderApp({ medications: [buildMedication()] }));
    validData = store.getState().data;
    const medications = [{ ...validData.medications[0], colorHex: null }];
    // React prints each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    act(() => store.setState({ data: { ...validData, medications } }));
    await settleApp();
    consoleError.mockRestore();
  });

  it('writes a log entry with no exception text', () => {
    expect(store.getState().logEntries.at(-1)).toMatchObject({ level: 'error', message: 'A screen failed to render' });
  });

  it('shows the app again on "Try again"', async () => {
    act(() => store.setState({ data: validData }));

    await pressButton('Try again');

    expect(screen.getByText('Ibuprofen')).toBeOnTheScreen();
  });
});
