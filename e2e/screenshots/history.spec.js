import { buildDose, buildMedication, buildStockEvent } from 'test/builders';
import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

import { chooseOption, openTab, pressButton } from '../controls';
import { dragLeft } from '../dragLeft';
import { test } from '../fixtures';

test('list and swipe', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'History');
  await capture('history');
  await openTab(page, 'History');
  await dragLeft(page, page.getByRole('button', { name: 'Ibuprofen, 11:00 AM' }), 170);
  await capture('history-swipe');
});

test('search', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'History');
  await page.getByRole('textbox').fill('toothache');
  await capture('history-no-matches');
  await page.getByRole('textbox').fill('sore');
  await capture('history-search');
});

test('one medication from a date', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'History');
  await chooseOption(page, 'Ibuprofen');
  await pressButton(page, 'Go to a date');
  await pressButton(page, 'Latest date shown');
  await page.getByLabel(PICKER_LABEL).fill('2025-01-01');
  await capture('history-date-empty');
  await page.getByLabel(PICKER_LABEL).fill('2026-12-20');
  await pressButton(page, 'Latest date shown');
  await capture('history-date');
});

test('crossed limits, travel, a long name and the archive', async ({ page, openApp, capture }) => {
  const medication = buildMedication({
    clinicalName: 'acetaminophen 325 MG / dextromethorphan hydrobromide 10 MG Oral Capsule',
    nickname: null,
    unit: 'capsule',
    minIntervalHours: 4,
    dailyMax: 3,
  });
  const archived = buildMedication({ nickname: 'Naproxen', colorHex: '#B9500B', archived: true });
  const unused = buildMedication({ nickname: 'Allergy', colorHex: '#BE2A6E' });
  const doseEvents = [
    buildDose(medication, { hoursAgo: 1, source: 'notification', indication: 'Fever', reliefRating: 'partial' }),
    buildDose(medication, { hoursAgo: 3, source: 'quicklog' }),
    buildDose(archived, { hoursAgo: 5000, source: 'voice', utcOffsetMinutes: 330, note: 'Long flight.\nStiff neck.' }),
  ];
  const stockEvents = [buildStockEvent(medication, { hoursAgo: 30, reason: 'adjust', countedStock: 24 })];
  await openApp({ collections: { medications: [unused, medication, archived], doseEvents, stockEvents } });
  await openTab(page, 'History');
  await capture('history-marks');
  await chooseOption(page, 'Allergy');
  await capture('history-no-doses');
  await chooseOption(page, 'Naproxen');
  await capture('history-archived');
});

test('no history', async ({ page, openApp, capture }) => {
  await openApp({ collections: { medications: [buildMedication()] } });
  await openTab(page, 'History');
  await capture('history-empty');
});
