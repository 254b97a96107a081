import { pickChangedFields } from 'domain/formFields';
import {
  createInitialValues,
  createSharedLimitFormSchema,
  listRecountedMemberIds,
} from 'features/sharedLimits/sharedLimitFormValues';
import { US_LOCALE } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';

const { regular, extra, group, collections } = buildSharedLimit();

function parseEdit(editedValues, storedGroup = group) {
  const options = { storedGroup, medications: collections.medications, locale: US_LOCALE };
  const values = { ...createInitialValues(options), ...editedValues };
  const { data, error } = createSharedLimitFormSchema(values, options).safeParse(values);
  return { fields: data, messages: error?.issues.map(({ message }) => message) ?? [] };
}

function createAmounts(regularText, extraText) {
  return { amountsPerUnit: { [regular.id]: regularText, [extra.id]: extraText } };
}

it('changes nothing when a group is opened and saved', () => {
  const { fields, messages } = parseEdit({});

  expect(messages).toEqual([]);
  expect(pickChangedFields(fields, group)).toEqual({});
});

it.each([
  ['one member', { medicationIds: [regular.id] }, 'Choose at least two medications.'],
  ['no limit', { dailyMax: '' }, 'Set this, or one of the limits below.'],
  ['a maximum without an amount per unit', createAmounts('325', ''), 'Enter the mg in one tablet.'],
  ['a maximum below a default dose', { dailyMax: '900' }, 'This is below one usual dose of Extra.'],
  ['a new unit without the maximum', { unit: 'g', dailyMax: '', minIntervalHours: '3' }, 'Was 3000 mg. Enter it in g.'],
])('rejects %s', (_, editedValues, expectedMessage) => {
  expect(parseEdit(editedValues).messages).toEqual([expectedMessage]);
});

it('needs no amount or unit for spacing alone', () => {
  const { fields } = parseEdit({ ...createAmounts('', ''), dailyMax: '', minIntervalHours: '3' });

  expect(fields).toMatchObject({ unit: null, dailyMax: null, minIntervalHours: 3 });
});

it('accepts a group that a deletion left with one member', () => {
  expect(parseEdit({}, { ...group, members: [group.members[0]] }).messages).toEqual([]);
});

it('does not treat amounts in a new unit as a change of product', () => {
  const { fields } = parseEdit({ ...createAmounts('0.325', '0.5'), unit: 'g', dailyMax: '3' });

  expect(listRecountedMemberIds(fields, group)).toEqual([]);
});
