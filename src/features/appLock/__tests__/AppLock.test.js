import { screen } from '@testing-library/react-native';

import { buildMedication } from 'test/builders';
import { createFakeAuthentication } from 'test/fakes/createFakeAuthentication';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { changeDeviceSettings, enterText, openTab, pressButton, pressControl, renderApp } from 'test/renderApp';

function renderWithAuthentication(result, { appLockEnabled = true } = {}) {
  const services = createFakeServices({ authentication: createFakeAuthentication(result) });
  return renderApp({ medications: [buildMedication()], preferences: { appLockEnabled } }, services);
}

async function reopenApp(services, result) {
  services.authentication.setResult(result);
  await changeDeviceSettings(services, { appState: 'background' });
  await changeDeviceSettings(services, { appState: 'active' });
}

it('is off by default', async () => {
  const { services } = await renderApp({ medications: [buildMedication()] });

  await reopenApp(services, 'failure');

  expect(screen.getByText('Ibuprofen')).toBeOnTheScreen();
});

it('shows no name until authentication succeeds', async () => {
  const { services } = await renderWithAuthentication('failure');
  expect(screen.queryByText('Ibuprofen')).not.toBeOnTheScreen();

  services.authentication.setResult('success');
  await pressButton('Unlock');

  expect(screen.getByText('Ibuprofen')).toBeOnTheScreen();
});

it('does not lock out a user whose phone has no passcode', async () => {
  await renderWithAuthentication('unavailable');

  expect(screen.getByText('Ibuprofen')).toBeOnTheScreen();
});

it('does not prompt again when a cancelled prompt returns focus to the app', async () => {
  const { services } = await renderWithAuthentication('failure');

  await changeDeviceSettings(services, { appState: 'inactive' });
  await changeDeviceSettings(services, { appState: 'active' });

  expect(services.authentication.promptCount).toBe(1);
});

it('covers the app switcher', async () => {
  const { services } = await renderWithAuthentication('success');

  expect(services.authentication.isAppSwitcherCovered).toBe(true);
});

it('covers an open sheet', async () => {
  const { services } = await renderWithAuthentication('success');
  await pressButton('Log Ibuprofen');

  await reopenApp(services, 'failure');

  expect(screen.queryByText('Ibuprofen')).not.toBeOnTheScreen();
  expect(screen.getAllByText('Sincedose is locked', { includeHiddenElements: true })).toHaveLength(2);
});

it('covers an open sheet as soon as the app switcher opens', async () => {
  const { services } = await renderWithAuthentication('success');
  await pressButton('Log Ibuprofen');

  await changeDeviceSettings(services, { appState: 'inactive' });

  expect(screen.queryByText('Ibuprofen')).not.toBeOnTheScreen();
});

it('dismisses the share sheet when it locks', async () => {
  const { services } = await renderWithAuthentication('success');

  await changeDeviceSettings(services, { appState: 'background' });

  expect(services.authentication.shareSheetDismissalCount).toBe(1);
});

it('keeps the input of a sheet while locked', async () => {
  const { services } = await renderWithAuthentication('success');
  await pressButton('Log Ibuprofen');
  await enterText('Note', 'Sore back');

  await reopenApp(services, 'success');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sore back');
});

it.each([
  ['success', true],
  ['failure', false],
  ['unavailable', false],
])('after the switch is pressed and authentication gives %s, appLockEnabled is %s', async (result, expected) => {
  const { store } = await renderWithAuthentication(result, { appLockEnabled: false });
  await openTab('Settings');

  await pressControl('switch', /^App lock/);

  expect(store.getState().data.preferences.appLockEnabled).toBe(expected);
});
