import { buildDose, buildMedication } from 'test/builders';

import { chooseOption, openTab } from '../controls';
import { test } from '../fixtures';

test('Insights', async ({ page, openApp, capture }) => {
  await openApp();
  await openTab(page, 'Insights');
  await chooseOption(page, 'Ibuprofen');
  await capture('insights');
  await chooseOption(page, '7 days');
  await page.getByRole('slider', { name: 'Daily totals' }).click();
  await capture('insights-selected-day');
  await chooseOption(page, 'Allergy');
  await capture('insights-empty-range');
  await chooseOption(page, /^All$/);
  await chooseOption(page, '90 days');
  await capture('insights-90-days');
  await page.getByRole('slider', { name: 'Doses a day' }).click();
  await capture('insights-heatmap-day');
});

test('Insights without doses', async ({ page, openApp, capture }) => {
  await openApp({ collections: {} });
  await openTab(page, 'Insights');
  await capture('insights-empty');
});

test('Insights of few doses', async ({ page, openApp, capture }) => {
  const mixed = buildMedication({ maxDosesPer24Hours: 3 });
  const archived = buildMedication({ nickname: 'Naproxen', colorHex: '#B9500B', archived: true });
  const unused = buildMedication({ nickname: 'Antacid', colorHex: '#0F766E' });
  const doseEvents = [
    ...[1, 3, 5, 7, 9, 100].map((hoursAgo) => buildDose(mixed, { hoursAgo })),
    buildDose(mixed, { hoursAgo: 98, amount: 400, unit: 'mg' }),
    buildDose(archived, { hoursAgo: 200, amount: 1250, unit: 'mg' }),
  ];
  await openApp({ collections: { medications: [mixed, archived, unused], doseEvents } });
  await openTab(page, 'Insights');
  await chooseOption(page, 'Ibuprofen');
  await capture('insights-mixed-units');
  await chooseOption(page, 'Naproxen');
  await capture('insights-archived-one-dose');
  await chooseOption(page, 'Antacid');
  await capture('insights-unused-medication');
});
