import * as fc from 'fast-check';
import difference from 'lodash/difference';

import { subtractItems } from 'utils/arrays';

const ITEMS = [1, 2, 3, 4, 5, 6];
const itemsArbitrary = fc.oneof(fc.subarray(ITEMS), fc.shuffledSubarray(ITEMS));

it('subtracts as lodash’s difference does', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (items, otherItems) => {
      expect(subtractItems(items, otherItems)).toEqual(difference(items, otherItems));
    }),
    { numRuns: 1000 },
  );
});
