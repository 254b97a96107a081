// Renders the whole app on fakes and a fake clock, and acts on it through accessible roles and names.

import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from 'App';
import { TAB_ROLE } from 'navigation/TabBar';
import { createAppStore } from 'store/createAppStore';
import { NOW } from 'test/builders';
import { seedStorage } from 'test/createTestStore';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';
import { toTimestamp } from 'utils/time';

/**
 * React renders between the steps: pending promises, then the animations that they start, then the delay after a modal
 * has closed. Their sum is longer than the search debounce and the double-tap timeout.
 */
const SETTLE_STEPS_MS = [0, 550, 150];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

/** Launches the app on what services has stored. After screen.unmount() it simulates a restart. */
export async function launchApp(services = createFakeServices()) {
  const store = createAppStore(services);
  render(<App services={services} store={store} />);
  await settleApp();
  return { services, store };
}

/** Launches the app with collections stored and the disclaimer accepted. */
export async function renderApp(collections = {}, services = createFakeServices()) {
  const preferences = { disclaimerAcceptedAt: toTimestamp(NOW), ...collections.preferences };
  await seedStorage(services, { ...collections, preferences });
  return launchApp(services);
}

/** Advances the clock and runs every timer on the way. To skip hours, call jest.setSystemTime first. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function settleApp() {
  for (const durationMs of SETTLE_STEPS_MS) {
    await advanceTime(durationMs);
  }
}

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function longPressButton(name) {
  await userEvent.longPress(screen.getByRole('button', { name }), { duration: 600 });
  await advanceTime(0);
}

/** Replaces the text of the field whose accessible name is label. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Opens the DateTimeField named fieldName and picks text: 'YYYY-MM-DD', 'HH:mm' or 'YYYY-MM-DDTHH:mm'. */
export async function pickDateTime(fieldName, text) {
  await pressButton(fieldName);
  fireEvent(screen.getAllByLabelText(PICKER_LABEL).at(-1), 'pick', text);
  await settleApp();
}

/** Changes settings of the fake device, for example { appState: 'background' }. */
export async function changeDeviceSettings(services, settings) {
  await act(async () => services.device.settingsStore.setState(settings));
  await settleApp();
}
