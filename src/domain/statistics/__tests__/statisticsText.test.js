import { describeAverage, describeTrend } from 'domain/statistics/statisticsText';

it.each([
  [40 / 30, 'tablet', '1.3', 'tablets a day'],
  [1.02, 'tablet', '1', 'tablet a day'],
  [1 / 90, null, '0.01', 'doses a day'],
  [1234.56, 'mg', '1235', 'mg a day'],
  [0, 'puff', '0', 'puffs a day'],
])('formats an average of %d in unit %s as %s %s', (averagePerDay, unit, value, detail) => {
  expect(describeAverage({ averagePerDay, unit })).toEqual({ value, detail });
});

it.each([
  [-16.7, '−17%', 'down 17%'],
  [250, '+250%', 'up 250%'],
  [-0.2, '0%', 'no change'],
])('formats a percentChange of %d as %s', (percentChange, value, spokenValue) => {
  const trend = { percentChange, previousTotal: 48, unit: 'tablet' };

  expect(describeTrend(trend, 30)).toEqual({ value, spokenValue, detail: 'from 48 tablets' });
});

it('says that the previous range is empty instead of giving a percentage', () => {
  const trend = { percentChange: null, previousTotal: 0, unit: 'tablet' };

  expect(describeTrend(trend, 30)).toMatchObject({ value: '–', detail: 'none in the 30 days before' });
});
