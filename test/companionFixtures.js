import { createAppData } from 'domain/appData';
import { createInboxEntry } from 'domain/companion/inboxEntries';
import { buildDose, buildLimitGroup, buildMedication, createSequentialId, NOW } from 'test/builders';
import { HOUR_MS } from 'utils/time';

/** Builds the entry that a watch sends for the usual dose of medication, tapped hoursAgo before NOW. */
export function buildInboxEntry(medication, { hoursAgo = 0, ...fields } = {}) {
  const dose = { medicationId: medication.id, amount: medication.defaultAmount, unit: medication.unit };
  return {
    ...createInboxEntry(dose, { id: createSequentialId(), time: NOW - hoursAgo * HOUR_MS, source: 'watch' }),
    ...fields,
  };
}

function getFixtureId(suffix) {
  return `00000000-0000-4000-8000-0000000000${suffix}`;
}

/** Returns the app data whose snapshot at NOW is fixtures/companion/snapshot.json. */
export function createFixtureData() {
  const medications = [
    { minIntervalHours: 6, dailyMax: 6, waitAlertEnabled: true },
    {
      clinicalName: 'sumatriptan 50 MG Oral Tablet',
      nickname: 'Sumatriptan',
      defaultAmount: 50,
      unit: 'mg',
      maxDaysPer30Days: 2,
      colorHex: '#7E3BC4',
    },
    { clinicalName: 'Day syrup', nickname: null, defaultAmount: 7.5, unit: 'mL', colorHex: '#B9500B' },
    { clinicalName: 'Night syrup', nickname: null, defaultAmount: 10, unit: 'mL', colorHex: '#4F46E5' },
    { clinicalName: 'Crème', nickname: null, defaultAmount: 1, unit: 'application', colorHex: '#0F766E' },
  ].map((fields, index) => buildMedication({ ...fields, id: getFixtureId(`a${index + 1}`) }));
  const [ibuprofen, sumatriptan, daySyrup, nightSyrup] = medications;

  return createAppData({
    medications,
    limitGroups: [
      buildLimitGroup([daySyrup, nightSyrup], { id: getFixtureId('b1'), name: 'Syrups', minIntervalHours: 4 }),
    ],
    doseEvents: [
      buildDose(ibuprofen, { id: getFixtureId('d1'), hoursAgo: 20, amount: 1 }),
      buildDose(ibuprofen, { id: getFixtureId('d2'), hoursAgo: 14 }),
      buildDose(ibuprofen, { id: getFixtureId('d3'), hoursAgo: 8, amount: 1 }),
      buildDose(ibuprofen, { id: getFixtureId('e1'), hoursAgo: 2, source: 'watch' }),
      buildDose(sumatriptan, { id: getFixtureId('d4'), hoursAgo: 20 * 24 }),
      buildDose(sumatriptan, { id: getFixtureId('d5'), hoursAgo: 5 }),
    ],
  });
}
