// storedGroup is the limit group as it was when the form opened, or null for a new one.

import union from 'lodash/union';
import * as z from 'zod';

import { createNumberFieldSchema } from 'domain/formFields';
import { exceedsSharedMaximum, findGroupMember } from 'domain/limitGroups/members';
import { getDisplayName } from 'domain/records';
import { limitGroupSchema } from 'domain/schemas';
import { createAmountPerUnitSchema, requireAfterUnitChange } from 'domain/unitFieldSchemas';
import { formatNumberInput } from 'utils/numberInput';

const LIMIT_FIELDS = ['dailyMax', 'minIntervalHours', 'maxDosesPer24Hours', 'maxDaysPer30Days'];
const EMPTY_GROUP = { members: [], unit: null, dailyMax: null };
const { shape } = limitGroupSchema;

function getStoredAmount(storedGroup, medicationId) {
  return findGroupMember(storedGroup ?? EMPTY_GROUP, medicationId)?.amountPerUnit ?? null;
}

/** name is the name of a new group. medicationIds are selected in addition to the members of storedGroup. */
export function createInitialValues({ storedGroup, name = '', medicationIds = [], medications, locale }) {
  const group = storedGroup ?? { ...EMPTY_GROUP, name };
  const amountEntries = medications.map(({ id }) => [id, formatNumberInput(getStoredAmount(group, id), locale)]);
  return {
    name: group.name,
    medicationIds: union(
      group.members.map((member) => member.medicationId),
      medicationIds,
    ),
    unit: group.unit ?? 'mg',
    /** Text by medication id. */
    amountsPerUnit: Object.fromEntries(amountEntries),
    ...Object.fromEntries(LIMIT_FIELDS.map((field) => [field, formatNumberInput(group[field] ?? null, locale)])),
  };
}

/** Returns the selected medications that are logged in another unit than the total, and so need an amountPerUnit. */
export function listConvertedMedications(values, medications) {
  return medications.filter(({ id, unit }) => values.medicationIds.includes(id) && unit !== values.unit);
}

/** A daily maximum requires the amount per unit of each member. */
function createAmountSchemas(values, { storedGroup, medications, locale }) {
  const hasDailyMax = values.dailyMax.trim() !== '';
  const amountEntries = listConvertedMedications(values, medications).map(({ id, unit }) => {
    const amountSchema = createAmountPerUnitSchema(unit, values.unit);
    return [id, createNumberFieldSchema(hasDailyMax ? amountSchema : amountSchema.nullable(), locale)];
  });
  const dailyMaxSchema = requireAfterUnitChange(shape.dailyMax, storedGroup, 'dailyMax', values.unit);
  return {
    dailyMax: createNumberFieldSchema(dailyMaxSchema, locale),
    amountsPerUnit: z.object(Object.fromEntries(amountEntries)),
  };
}

function toGroupFields({ medicationIds, amountsPerUnit, unit, ...fields }, storedGroup) {
  // A member in the unit of the total has no field, and keeps any amount that was stored for that unit.
  const getKeptAmount = (id) => (unit === storedGroup?.unit ? getStoredAmount(storedGroup, id) : null);
  const members = medicationIds.map((id) => ({
    medicationId: id,
    amountPerUnit: id in amountsPerUnit ? amountsPerUnit[id] : getKeptAmount(id),
  }));
  const hasAmounts = fields.dailyMax !== null || members.some((member) => member.amountPerUnit !== null);
  return { ...fields, members, unit: hasAmounts ? unit : null };
}

/** Returns the message for a group with no limit or with a maximum below a member's default amount, or null. */
function findLimitError(group, medications) {
  if (!LIMIT_FIELDS.some((field) => group[field] > 0)) {
    return 'Set this, or one of the limits below.';
  }
  const blockedMedication = medications.find((medication) => {
    const member = findGroupMember(group, medication.id);
    return member && !medication.archived && exceedsSharedMaximum(medication, member.amountPerUnit, group);
  });
  return blockedMedication ? `This is below one usual dose of ${getDisplayName(blockedMedication)}.` : null;
}

/** Returns the schema that parses values into the fields of a limit group. */
export function createSharedLimitFormSchema(values, { storedGroup, medications, locale }) {
  // Deleting a medication can leave a group with one member, whose limits still apply.
  const minMemberCount = storedGroup?.members.length === 1 ? 1 : 2;
  return z
    .object({
      name: shape.name,
      medicationIds: z.array(z.string()).min(minMemberCount, 'Choose at least two medications.'),
      unit: shape.unit,
      ...Object.fromEntries(LIMIT_FIELDS.map((field) => [field, createNumberFieldSchema(shape[field], locale)])),
      ...createAmountSchemas(values, { storedGroup, medications, locale }),
    })
    .transform((parsedValues, context) => {
      const fields = toGroupFields(parsedValues, storedGroup);
      const message = findLimitError(fields, medications);
      if (message) {
        context.addIssue({ code: 'custom', path: ['dailyMax'], message });
      }
      return fields;
    });
}

/** Returns the ids of the members whose stored amountPerUnit fields replaces with another in the same unit. */
export function listRecountedMemberIds(fields, storedGroup) {
  const isRecounted = ({ medicationId, amountPerUnit }) => {
    const storedAmount = getStoredAmount(storedGroup, medicationId);
    return storedAmount !== null && amountPerUnit !== null && amountPerUnit !== storedAmount;
  };
  return fields.unit === storedGroup.unit
    ? fields.members.filter(isRecounted).map((member) => member.medicationId)
    : [];
}
