import * as fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';

import { diffRecords } from 'domain/backup/diff';

const recordArbitrary = fc.record({ id: fc.constantFrom('a', 'b', 'c', 'd'), amount: fc.constantFrom(1, 2) });
const recordsArbitrary = fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id });

it('pairs records by id, whatever their order', () => {
  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (previousRecords, records) => {
      const isUpdated = ({ id, amount }) =>
        previousRecords.some((record) => record.id === id && record.amount !== amount);

      expect(diffRecords(previousRecords, records)).toEqual({
        added: differenceBy(records, previousRecords, 'id'),
        updated: records.filter(isUpdated),
        removed: differenceBy(previousRecords, records, 'id'),
      });
    }),
  );
});
