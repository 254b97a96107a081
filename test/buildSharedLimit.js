import { buildDose, buildLimitGroup, buildMedication } from 'test/builders';

/**
 * Builds two products at 325 and 500 mg a tablet that share a maximum of 3000 mg, and one dose of the stronger an hour
 * ago. Returns the records and their collections. extraFields override the fields of the stronger product.
 */
export function buildSharedLimit({ doseAmount = 2, ...extraFields } = {}) {
  const regular = buildMedication({
    clinicalName: 'acetaminophen 325 MG Oral Tablet',
    nickname: 'Regular',
    strength: '325 mg',
  });
  const extra = buildMedication({
    clinicalName: 'acetaminophen 500 MG Oral Tablet',
    conceptId: '198440',
    nickname: 'Extra',
    strength: '500 mg',
    form: 'Oral Tablet',
    colorHex: '#C62828',
    ...extraFields,
  });
  const medications = [regular, extra];
  const group = buildLimitGroup(medications, {
    name: 'Acetaminophen',
    unit: 'mg',
    dailyMax: 3000,
    amountsPerUnit: [325, 500],
  });
  const doseEvents = [buildDose(extra, { hoursAgo: 1, amount: doseAmount })];
  return { regular, extra, group, collections: { medications, doseEvents, limitGroups: [group] } };
}
