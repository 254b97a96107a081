import { buildMedication } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';

import { chooseOption, fillField, pressButton } from '../controls';
import { test } from '../fixtures';

async function openEditForm(page, cardName) {
  await pressButton(page, cardName);
  await pressButton(page, /^Edit$/);
}

test('drug search', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, 'Add medication');
  await capture('search');
  await fillField(page, 'Search', 'ibup');
  await capture('search-results');
  await fillField(page, 'Search', 'zzzqqq');
  await capture('search-empty');
  await page.evaluate(() => globalThis.sincedose.services.drugSearch.setMode('failure'));
  await fillField(page, 'Search', 'ibu');
  await capture('search-offline');
  await page.evaluate(() => {
    globalThis.sincedose.services.drugSearch.findConcepts = () => new Promise(() => {});
  });
  await pressButton(page, 'Try again');
  await capture('search-loading');
});

test('adding a medication', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await pressButton(page, 'Add medication');
  await fillField(page, 'Search', 'ibup');
  await pressButton(page, /^ibuprofen 200 MG, Oral Tablet$/);
  await fillField(page, 'Nickname', 'Ibuprofen');
  await fillField(page, 'Amount', '2');
  await fillField(page, 'Minimum interval', '6');
  await fillField(page, 'Daily maximum', '6');
  await page.getByRole('heading', { name: 'Add medication' }).click();
  await capture('medication-form');
  await pressButton(page, 'Unit');
  await capture('medication-form-units');
});

test('manual entry with errors', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await pressButton(page, 'Add medication');
  await pressButton(page, 'Enter manually');
  await pressButton(page, 'More limits');
  await fillField(page, 'Daily maximum', '1,000');
  await pressButton(page, 'Save');
  await capture('medication-form-invalid');
});

test('editing a member of a shared limit', async ({ page, openApp, capture }) => {
  await openApp(buildSharedLimit({ minIntervalHours: 6, dailyMax: 6, stock: 18 }));
  await openEditForm(page, /^Extra\./);
  await pressButton(page, 'Delete medication');
  await capture('medication-form-delete');
  await pressButton(page, 'Cancel');
  await fillField(page, 'Strength', '650 mg');
  await fillField(page, 'Acetaminophen', '650');
  await pressButton(page, 'Save');
  await capture('medication-form-product-change');
});

test('changing the unit', async ({ page, openApp, capture }) => {
  await openApp(buildSharedLimit({ dailyMax: 6, maxDaysPer30Days: 14, stock: 18 }));
  await openEditForm(page, /^Extra\./);
  await pressButton(page, 'Unit');
  await chooseOption(page, 'suppositories');
  await capture('medication-form-unit-change');
});

test('the offer of a shared limit', async ({ page, openApp, capture }) => {
  const medication = buildMedication({
    clinicalName: 'acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet',
    nickname: 'Norco',
  });
  await openApp({ collections: { medications: [medication] } });
  await pressButton(page, 'Add medication');
  await fillField(page, 'Search', 'tyl');
  await pressButton(page, 'acetaminophen 500 MG');
  await fillField(page, 'Nickname', 'Tylenol');
  await fillField(page, 'Amount', '2');
  await pressButton(page, 'Save');
  await capture('shared-limit-offer');
  await pressButton(page, 'Set a limit');
  await page.getByRole('heading', { name: 'Add shared limit' }).waitFor();
  await capture('shared-limit-form');
  await pressButton(page, 'Back');
  await pressButton(page, /^Norco\./);
  await pressButton(page, 'Shared limits');
  await capture('shared-limits-empty');
});

test('shared limits', async ({ page, openApp, capture }) => {
  const { collections, group } = buildSharedLimit();
  await openApp({
    collections: { ...collections, limitGroups: [{ ...group, minIntervalHours: 3, maxDaysPer30Days: 14 }] },
  });
  await pressButton(page, /^Extra\./);
  await pressButton(page, 'Shared limits');
  await capture('shared-limits');
  await pressButton(page, 'Edit Acetaminophen');
  await pressButton(page, 'Delete shared limit');
  await capture('shared-limit-delete');
});
