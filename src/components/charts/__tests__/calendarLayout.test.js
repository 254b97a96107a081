import * as fc from 'fast-check';

import { layOutCalendar } from 'components/charts/calendarLayout';
import { getWeekday } from 'utils/time';

const inputArbitrary = fc.record({ firstDay: fc.nat(30_000), firstWeekday: fc.nat(6), index: fc.nat(89) });

function layOutQuarter({ firstDay, firstWeekday }) {
  return layOutCalendar({ firstDay, firstWeekday, dayCount: 90, width: 254 });
}

it.each([0, 1, 6])('starts the columns on firstWeekday=%d', (firstWeekday) => {
  expect(getWeekday(layOutQuarter({ firstDay: 20_000, firstWeekday }).headings[0].day)).toBe(firstWeekday);
});

it('puts each day under the heading of its weekday', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { headings, getCell } = layOutQuarter(input);
      const heading = headings.find(({ day }) => getWeekday(day) === getWeekday(input.firstDay + input.index));
      const { x, width } = getCell(input.index);

      expect(x + width / 2).toBeCloseTo(heading.x);
    }),
  );
});

it('finds a day at both corners of its cell', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { getCell, getIndexAt } = layOutQuarter(input);
      const { x, y, width, height } = getCell(input.index);

      expect([getIndexAt(x, y), getIndexAt(x + width, y + height)]).toEqual([input.index, input.index]);
    }),
  );
});
