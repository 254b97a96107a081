import { createStore } from 'zustand/vanilla';

import { US_LOCALE } from 'test/builders';
import { getUtcOffsetMinutes } from 'utils/time';

/** Change a setting with settingsStore.setState, for example { appState: 'background' }. */
export function createFakeDevice(settings = {}) {
  const device = {
    settingsStore: createStore(() => ({
      appState: 'active',
      fontScale: 1,
      isScreenReaderEnabled: false,
      locale: US_LOCALE,
      timeZone: 'America/New_York',
      ...settings,
    })),
    announcements: [],
    openedUrls: [],
    reloadCount: 0,
    /** Set it to simulate travel. While it is null, the system has the same time zone as Date. */
    systemUtcOffsetMinutes: null,
    getSystemUtcOffsetMinutes(time) {
      return device.systemUtcOffsetMinutes ?? getUtcOffsetMinutes(time);
    },
    announceText(text) {
      device.announcements.push(text);
    },
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    async reloadApp() {
      device.reloadCount += 1;
    },
    hideSplashScreen() {},
    setAppearance() {},
  };
  return device;
}
