import { buildMedication, NOW } from 'test/builders';
import { buildInboxEntry } from 'test/companionFixtures';

import { createDemoCollections } from '../../dev/demoData';
import { fillField, openTab, pressButton } from '../controls';
import { test } from '../fixtures';

async function openVoiceScreen(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Voice and watch');
}

async function runCommand(page, text) {
  await page.getByText('Say it or type it').scrollIntoViewIfNeeded();
  await fillField(page, 'Command', text);
  await pressButton(page, 'Run command');
}

function addInboxEntry(page, entry) {
  return page.evaluate((value) => globalThis.sincedose.services.companion.addInboxEntry(value), entry);
}

test('voice and watch', async ({ page, openApp, capture }) => {
  await openApp();
  await openVoiceScreen(page);
  await capture('voice');
  await runCommand(page, 'Log two aspirin');
  await capture('voice-error');
  await runCommand(page, 'Log 400 ibuprofen');
  await capture('voice-confirm');
  await pressButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await runCommand(page, 'Log two ibuprofen');
  await capture('voice-logged');
});

test('voice without a medication or a watch', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await page.evaluate(() => globalThis.sincedose.services.companion.setWatchState('notPaired'));
  await openVoiceScreen(page);
  await capture('voice-empty');
});

test('deep links', async ({ page, openApp, capture }) => {
  const pathsByName = {
    answer: 'last?medication=ibuprofen',
    list: 'list',
    error: 'total?medication=aspirin',
    choose: 'log',
  };
  await openApp();
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.evaluate((url) => globalThis.sincedose.services.deepLinks.openUrl(url), `sincedose://${path}`);
    await capture(`voice-link-${name}`);
    await pressButton(page, /^(Done|Cancel)$/);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
});

test('inbox notices', async ({ page, openApp, capture }) => {
  const collections = createDemoCollections(NOW);
  const [ibuprofen, inhaler] = collections.medications;
  await openApp({ collections });
  await addInboxEntry(page, buildInboxEntry(ibuprofen, { hoursAgo: 1 }));
  await capture('inbox-limit');
  await pressButton(page, 'Dismiss');
  await addInboxEntry(page, buildInboxEntry(buildMedication(), { source: 'voice' }));
  await addInboxEntry(page, buildInboxEntry(ibuprofen, { amount: 0 }));
  await page.evaluate(() => globalThis.sincedose.services.storage.failWhen(({ type }) => type === 'write'));
  await addInboxEntry(page, buildInboxEntry(inhaler));
  await capture('inbox-failures');
});
