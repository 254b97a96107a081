import { formatAmount, getAmountStep, listUnitGroups, toSpokenText, UNITS } from 'domain/units';

it('has 29 distinct units', () => {
  expect(new Set(UNITS).size).toBe(29);
});

describe('listUnitGroups', () => {
  const groups = listUnitGroups(['tablet', 'mg']);

  it('lists each unit once', () => {
    expect(groups.flatMap(({ units }) => units).sort()).toEqual([...UNITS].sort());
  });

  it('keeps the weights together, after the likely units', () => {
    expect(groups.slice(0, 2).map(({ units }) => units)).toEqual([['tablet'], ['mg', 'mcg', 'g']]);
  });
});

it.each([
  [1, 'tablet', '1 tablet'],
  [0.5, 'tablet', '0.5 tablet'],
  [5.0, 'tablet', '5 tablets'],
  [0, 'puff', '0 puffs'],
  [2, 'gummy', '2 gummies'],
  [2, 'patch', '2 patches'],
  [2, 'suppository', '2 suppositories'],
  [400, 'mg', '400 mg'],
  [0.1 + 0.2, 'mL', '0.3 mL'],
])('formats %d %s as "%s"', (amount, unit, expected) => {
  expect(formatAmount(amount, unit)).toBe(expected);
});

it('spells out abbreviated units for speech', () => {
  expect(toSpokenText('200 mg · 1 g')).toBe('200 milligrams, 1 gram');
});

it.each([
  [2, 1],
  [5, 1],
  [1.5, 0.5],
  [25, 5],
  [400, 100],
])('steps a usual amount of %d by %d', (usualAmount, step) => {
  expect(getAmountStep(usualAmount)).toBe(step);
});
