import { buildDose, buildMedication, buildStockEvent } from 'test/builders';
import { PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

import { dragLeft } from '../dragLeft';
import { test } from '../fixtures';

const openHistory = (page) => page.getByRole('tab', { name: 'History' }).click();

test('list and swipe', async ({ page, openApp, capture }) => {
  await openApp();
  await openHistory(page);
  await capture('history');
  await openHistory(page);
  await dragLeft(page, page.getByRole('button', { name: 'Ibuprofen, 11:00 AM' }), 170);
  await capture('history-swipe');
});

test('search', async ({ page, openApp, capture }) => {
  await openApp();
  await openHistory(page);
  await page.getByRole('textbox').fill('toothache');
  await capture('history-no-matches');
  await page.getByRole('textbox').fill('sore');
  await capture('history-search');
});

test('one medication from a date', async ({ page, openApp, capture }) => {
  await openApp();
  await openHistory(page);
  await page.getByRole('radio', { name: 'Ibuprofen' }).click();
  await page.getByRole('button', { name: 'Go to a date' }).click();
  await page.getByRole('button', { name: 'Latest date shown' }).click();
  await page.getByLabel(PICKER_LABEL).fill('2025-01-01');
  await capture('history-date-empty');
  await page.getByLabel(PICKER_LABEL).fill('2026-12-20');
  await page.getByRole('button', { name: 'Latest date shown' }).click();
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
  await openHistory(page);
  await capture('history-marks');
  await page.getByRole('radio', { name: 'Allergy' }).click();
  await capture('history-no-doses');
  await page.getByRole('radio', { name: 'Naproxen' }).click();
  await capture('history-archived');
});

test('no history', async ({ page, openApp, capture }) => {
  await openApp({ collections: { medications: [buildMedication()] } });
  await openHistory(page);
  await capture('history-empty');
});
