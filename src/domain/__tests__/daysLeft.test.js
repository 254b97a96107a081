import { createAppData } from 'domain/appData';
import { estimateDaysLeft } from 'domain/stock';
import { buildDose, buildMedication, NOW } from 'test/builders';
import { getLocalDay } from 'utils/time';

function estimateForStockOf20(doseFields) {
  const medication = buildMedication({ stock: 20 });
  const doseEvents = doseFields.map(({ daysAgo, ...fields }) =>
    buildDose(medication, { hoursAgo: daysAgo * 24, ...fields }),
  );
  return estimateDaysLeft(createAppData({ medications: [medication], doseEvents }), medication, getLocalDay(NOW));
}

it('averages over all of the last 30 days, not only the days of use', () => {
  expect(
    estimateForStockOf20([
      { daysAgo: 30, amount: 99 },
      { daysAgo: 2, amount: 15 },
    ]),
  ).toBe(40);
});

it('averages over the days since the first dose when there are fewer than 30', () => {
  expect(estimateForStockOf20([{ daysAgo: 6, amount: 14 }])).toBe(10);
});

it('gives no estimate before the seventh day', () => {
  expect(estimateForStockOf20([{ daysAgo: 5, amount: 14 }])).toBeNull();
});

it('gives no estimate without recent use in the unit of the stock', () => {
  expect(estimateForStockOf20([{ daysAgo: 40 }, { daysAgo: 1, unit: 'mg' }])).toBeNull();
});
