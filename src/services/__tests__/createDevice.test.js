import { requireNativeModule } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createDevice } from 'services/createDevice';
import { GERMAN_LOCALE, NOW } from 'test/builders';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-localization', () => ({
  Weekday: jest.requireActual('expo-localization').Weekday,
  getLocales: () => [{ decimalSeparator: ',' }],
  getCalendars: jest.fn(),
}));

const BERLIN_CALENDAR = { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' };

beforeEach(() => getCalendars.mockReturnValue([BERLIN_CALENDAR]));

it('reads the region, with 1 for Monday', () => {
  expect(createDevice().settingsStore.getState().locale).toEqual(GERMAN_LOCALE);
});

it('reads the time zone again on return to the foreground', () => {
  const { settingsStore } = createDevice();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  getCalendars.mockReturnValue([{ ...BERLIN_CALENDAR, timeZone: 'Asia/Tokyo' }]);

  handleAppState('active');

  expect(settingsStore.getState()).toMatchObject({ appState: 'active', timeZone: 'Asia/Tokyo' });
});

it("reads the system's UTC offset from the native module", () => {
  const nativeModule = { getSystemUtcOffsetMinutes: (time) => time === NOW && 345 };
  requireNativeModule.mockImplementation((name) => name === 'Sincedose' && nativeModule);

  expect(createDevice().getSystemUtcOffsetMinutes(NOW)).toBe(345);
});
