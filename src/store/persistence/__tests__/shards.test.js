import * as fc from 'fast-check';

import { createShardCodec, MAX_SHARD_BYTES } from 'store/persistence/shards';

const SEGMENT_NAME = 'doseEvents/2027-01';

const CHANGES = {
  append: (records, record) => [...records, record],
  prepend: (records, record) => [record, ...records],
  replaceFirst: (records, record) => [record, ...records.slice(1)],
  replaceFirstAndAppend: (records, record) => [record, ...records.slice(1), { ...record }],
};
const recordArbitrary = fc.record({ note: fc.string({ unit: 'binary' }) });
const stepArbitrary = fc.record({
  changeName: fc.constantFrom(...Object.keys(CHANGES)),
  record: recordArbitrary,
  isCommitted: fc.boolean(),
});

it('encodes as JSON.stringify does after any changes, committed or not', () => {
  fc.assert(
    fc.property(recordArbitrary, fc.array(stepArbitrary), (firstRecord, steps) => {
      const codec = createShardCodec();
      let records = codec.decodeShard(SEGMENT_NAME, JSON.stringify([firstRecord]));

      for (const { changeName, record, isCommitted } of steps) {
        const nextRecords = CHANGES[changeName](records, record);
        expect(codec.encodeShards(SEGMENT_NAME, nextRecords)).toEqual([JSON.stringify(nextRecords)]);
        records = isCommitted ? nextRecords : records;
      }
    }),
  );
});

it('does not serialise the earlier records again after an append', () => {
  const codec = createShardCodec();
  const firstRecord = { toJSON: jest.fn(() => 'first') };
  codec.encodeShards(SEGMENT_NAME, [firstRecord]);

  codec.encodeShards(SEGMENT_NAME, [firstRecord, 'second']);

  expect(firstRecord.toJSON).toHaveBeenCalledTimes(1);
});

it('appends to a stored shard that ends in whitespace', () => {
  const codec = createShardCodec();
  const records = codec.decodeShard(SEGMENT_NAME, '[1]\n');

  expect(codec.encodeShards(SEGMENT_NAME, [...records, 2])).toEqual(['[1,2]']);
});

it('splits a shard that an append makes too large', () => {
  const codec = createShardCodec();
  const record = { note: 'a'.repeat(MAX_SHARD_BYTES / 2) };
  codec.encodeShards(SEGMENT_NAME, [record]);

  expect(codec.encodeShards(SEGMENT_NAME, [record, { ...record }])).toHaveLength(2);
});
