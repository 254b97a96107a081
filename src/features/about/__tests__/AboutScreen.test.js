import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from 'test/fakes/createFakeServices';
import { openTab, pressButton, pressControl, renderApp } from 'test/renderApp';

const SOURCE_URL = 'https://example.org/sincedose';

async function openAbout(sourceUrl = null) {
  const { services } = await renderApp({}, createFakeServices({ appInfo: { version: '2.3.4', sourceUrl } }));
  await openTab('Settings');
  await pressButton('About');
  return services;
}

it('shows the version, the disclaimer and the NLM attribution', async () => {
  await openAbout();

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  expect(screen.getByText('This app gives no medical advice')).toBeOnTheScreen();
  expect(screen.getByText(/NLM is not responsible for the product/)).toBeOnTheScreen();
});

it.each([
  [
    /^Privacy/,
    Platform.select({ ios: /Siri is also given your medication names/, android: /Google may relay a message/ }),
  ],
  [/^Licence/, 'END OF TERMS AND CONDITIONS'],
  [/^Font and icon licences/, 'Font Awesome 5 Free icons'],
])('opens the page of the row %s', async (rowName, expectedText) => {
  await openAbout();

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says who has the source while sourceUrl is unset', async () => {
  await openAbout();

  expect(screen.getByText('Open under GPL-3.0. Ask whoever supplied this build for a copy.')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('opens sourceUrl', async () => {
  const { device } = await openAbout(SOURCE_URL);

  await pressControl('link', /^Source code/);

  expect(device.openedUrls).toEqual([SOURCE_URL]);
});

it('shows sourceUrl when no browser can open it', async () => {
  const { device } = await openAbout(SOURCE_URL);
  jest.spyOn(device, 'openUrl').mockRejectedValue(new Error('No handler for the URL'));

  await pressControl('link', /^Source code/);

  expect(screen.getByText(`The source code is at ${SOURCE_URL}`)).toBeOnTheScreen();
});
