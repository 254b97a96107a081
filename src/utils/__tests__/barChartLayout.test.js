import * as fc from 'fast-check';

import { layOutBars, listAxisTicks } from 'utils/barChartLayout';
import { roundAmount } from 'utils/numbers';

const PLOT = { left: 20, right: 254, top: 10, bottom: 90 };

it.each([
  { values: [0], expectedTicks: [0, 1] },
  { values: [1, 2], expectedTicks: [0, 1, 2] },
  { values: [0.5, 2], expectedTicks: [0, 0.5, 1, 1.5, 2] },
  { values: [0.3], expectedTicks: [0, 0.1, 0.2, 0.3] },
  { values: [6], expectedTicks: [0, 2, 4, 6] },
  { values: [1250], expectedTicks: [0, 500, 1000, 1500] },
])('gives $values the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(listAxisTicks(values)).toEqual(expectedTicks);
});

it('draws each value above 0 as a visible bar inside the plot', () => {
  const valueArbitrary = fc.oneof(fc.constant(0), fc.double({ min: 1e-6, max: 1e9, noNaN: true }).map(roundAmount));

  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 90 }), (values) => {
      const { bars } = layOutBars(values, listAxisTicks(values).at(-1), PLOT);

      expect(bars).toHaveLength(values.filter((value) => value > 0).length);
      for (const { x, y, width, height } of bars) {
        expect(x).toBeGreaterThan(PLOT.left);
        expect(x + width).toBeLessThan(PLOT.right);
        expect(Math.round(y)).toBeGreaterThanOrEqual(PLOT.top);
        expect(height).toBeGreaterThanOrEqual(2);
      }
    }),
  );
});
