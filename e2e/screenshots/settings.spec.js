import { openTab, pressButton } from '../controls';
import { test } from '../fixtures';

test('settings and font', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'Settings');
  await capture('settings');
  await pressButton(page, /^Font/);
  await capture('font');
});

test('app lock', async ({ page, openApp, capture }) => {
  await openApp({ collections: { preferences: { appLockEnabled: true } } });
  await page.evaluate(() => {
    const { authentication, device } = globalThis.sincedose.services;
    authentication.setResult('failure');
    device.settingsStore.setState({ appState: 'background' });
    device.settingsStore.setState({ appState: 'active' });
  });
  await capture('lock');
});

test('render error', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(() => {
    const { store } = globalThis.sincedose;
    store.setState({ data: { ...store.getState().data, medications: [{}] } });
  });
  await capture('render-error');
});
