import { createReportOptionsSchema } from 'domain/report/reportOptions';

const TODAY = 20_000;
const VALID_OPTIONS = { firstDay: TODAY, lastDay: TODAY, medicationIds: ['id'], includesNotes: false };
const schema = createReportOptionsSchema(TODAY);

it('accepts a range of one day', () => {
  expect(schema.parse(VALID_OPTIONS)).toEqual(VALID_OPTIONS);
});

it.each([
  ['a lastDay before firstDay', { lastDay: TODAY - 1 }],
  ['a lastDay after today', { lastDay: TODAY + 1 }],
  ['a firstDay before 1970', { firstDay: -1 }],
  ['empty medicationIds', { medicationIds: [] }],
])('rejects %s at that field', (_, changes) => {
  const { error } = schema.safeParse({ ...VALID_OPTIONS, ...changes });

  expect(error.issues).toMatchObject([{ path: Object.keys(changes) }]);
});
