import { buildDose, buildLimitGroup, buildMedication } from 'test/builders';

import { fillField, pressButton } from '../controls';
import { test } from '../fixtures';

const LONGEST_NAME =
  'acetaminophen 325 MG / dextromethorphan hydrobromide 10 MG / phenylephrine hydrochloride 5 MG Extended Release Capsule';

test('first run', async ({ page, openApp, capture }) => {
  await openApp({ collections: { preferences: { disclaimerAcceptedAt: null } } });
  await capture('welcome');
  await pressButton(page, 'Accept and continue');
  await capture('medications-empty');
});

test('list and quick log', async ({ page, openApp, capture }) => {
  await openApp();
  await capture('medications');
  await pressButton(page, 'Log Inhaler', { delay: 800 });
  await capture('quick-log');
  await pressButton(page, 'Log Ibuprofen', { delay: 800 });
  await capture('quick-log-warning');
});

test('Log sheet', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, 'Log Ibuprofen');
  await capture('log-sheet');
  await pressButton(page, 'change unit');
  await capture('log-sheet-units');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save 2 tablets');
  await capture('log-sheet-warning');
});

test('a reached shared maximum', async ({ page, openApp, capture }) => {
  const medications = ['Norco', 'Tylenol'].map((nickname) => buildMedication({ nickname, strength: null }));
  const group = buildLimitGroup(medications, {
    name: 'Acetaminophen',
    unit: 'mg',
    dailyMax: 3000,
    amountsPerUnit: [325, 500],
  });
  const doseEvents = [20, 12, 3].map((hoursAgo) => buildDose(medications[1], { hoursAgo }));
  await openApp({ collections: { medications, doseEvents, limitGroups: [group] } });
  await capture('medications-shared-maximum');
  await pressButton(page, 'Log Norco');
  await capture('log-sheet-shared-maximum');
});

test('Log sheet errors', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, 'Log Inhaler');
  await fillField(page, 'Amount', '1,000');
  await pressButton(page, 'Save');
  await capture('log-sheet-invalid');
  await fillField(page, 'Amount', '1');
  await fillField(page, 'Note', 'Before the run');
  await page.evaluate(() => globalThis.sincedose.services.storage.failWhen(() => true));
  await pressButton(page, 'Save 1 puff');
  await capture('log-sheet-failed');
  await page.keyboard.press('Escape');
  await capture('log-sheet-discard');
});

test('detail', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, /^Ibuprofen\./);
  await capture('detail');
  await pressButton(page, 'Adjust stock');
  await page.getByRole('textbox').fill('24');
  await capture('adjust-stock');
  await pressButton(page, 'Save refill');
  await pressButton(page, 'Today, 11:00 AM');
  await capture('dose-editor');
});

test('archive', async ({ page, openApp, capture }) => {
  await openApp({ collections: { medications: [buildMedication({ archived: true })] } });
  await pressButton(page, 'Archived');
  await capture('archived');
  await pressButton(page, /^Ibuprofen/);
  await capture('detail-archived');
});

test('longest name and mixed units', async ({ page, openApp, capture }) => {
  const medication = buildMedication({ clinicalName: LONGEST_NAME, nickname: null, unit: 'suppository', dailyMax: 8 });
  const doseEvents = [buildDose(medication, { hoursAgo: 3 }), buildDose(medication, { hoursAgo: 2, unit: 'mg' })];
  await openApp({ collections: { medications: [medication], doseEvents } });
  await capture('medications-longest-name');
  await pressButton(page, /^acetaminophen/);
  await capture('detail-longest-name');
  await pressButton(page, /^Log acetaminophen/);
  await capture('log-sheet-longest-name');
});
