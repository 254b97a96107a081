// Demo data for the dev panel and the screenshots. The figures are examples, not dosing advice.

import { buildDose, buildMedication, buildReminder, buildStockEvent } from 'test/builders';
import { createRandom } from 'test/createRandom';
import { DAY_MS, getLocalDay, HOUR_MS, toIsoDate, toTimestamp } from 'utils/time';

const MEDICATION_FIELDS = [
  { conceptId: '310965', strength: '200 mg', form: 'Oral Tablet', minIntervalHours: 6, dailyMax: 6, stock: 18 },
  {
    clinicalName: 'albuterol 0.09 MG/ACTUAT Metered Dose Inhaler',
    nickname: 'Inhaler',
    strength: '90 mcg',
    unit: 'puff',
    minIntervalHours: 4,
    dailyMax: 12,
    stock: 124,
    colorHex: '#0F766E',
    symbol: 'lungs',
  },
  {
    clinicalName: 'sumatriptan 50 MG Oral Tablet',
    nickname: 'Migraine',
    strength: '50 mg',
    defaultAmount: 1,
    minIntervalHours: 2,
    dailyMax: 2,
    maxDaysPer30Days: 9,
    stock: 3,
    refillThreshold: 4,
    refillAlertSent: true,
    colorHex: '#7E3BC4',
    symbol: 'brain',
  },
  {
    clinicalName: 'cetirizine hydrochloride 10 MG Oral Tablet',
    nickname: 'Allergy',
    strength: '10 mg',
    defaultAmount: 1,
    colorHex: '#BE2A6E',
    symbol: 'leaf',
  },
];

/** Returns doses from 3 to 180 days ago, on the given fraction of days. */
function generateOlderDoses(medication, { dayFraction, maxDosesPerDay, indications }, now, random) {
  return Array.from({ length: 178 }, (_, index) => index + 3)
    .filter(() => random.getFraction() < dayFraction)
    .flatMap((daysAgo) =>
      Array.from({ length: 1 + random.getInteger(maxDosesPerDay) }, (_, index) =>
        buildDose(medication, {
          takenAt: toTimestamp(now - daysAgo * DAY_MS + (index * 7 - 8 + random.getFraction()) * HOUR_MS),
          indication: random.pickItem(indications),
          reliefRating: random.pickItem([null, null, 'none', 'partial', 'strong', 'strong']),
        }),
      ),
    );
}

export function createDemoCollections(now) {
  const random = createRandom(11);
  const getTimestamp = (hoursAgo) => toTimestamp(Math.round(now - hoursAgo * HOUR_MS));
  const createdAt = getTimestamp(182 * 24);
  const medications = MEDICATION_FIELDS.map((fields) =>
    buildMedication({ ...fields, createdAt, updatedAt: createdAt }),
  );
  const [ibuprofen, inhaler, migraine, allergy] = medications;
  const createDose = (medication, hoursAgo, fields) =>
    buildDose(medication, { takenAt: getTimestamp(hoursAgo), ...fields });
  const createOlderDoses = (medication, pattern) => generateOlderDoses(medication, pattern, now, random);

  return {
    medications,
    doseEvents: [
      createDose(ibuprofen, 4 + 40 / 60, { indication: 'Back pain' }),
      createDose(inhaler, 8.2, { source: 'watch' }),
      createDose(ibuprofen, 11.5, { note: 'Woke up sore. Took it with toast.' }),
      createDose(migraine, 18, { indication: 'Aura', reliefRating: 'strong' }),
      createDose(migraine, 20.5, { indication: 'Aura' }),
      createDose(allergy, 12 * 24, { indication: 'Pollen' }),
      ...createOlderDoses(ibuprofen, {
        dayFraction: 0.4,
        maxDosesPerDay: 3,
        indications: ['Back pain', 'Headache', null],
      }),
      ...createOlderDoses(inhaler, {
        dayFraction: 0.3,
        maxDosesPerDay: 2,
        indications: ['Exercise', 'Cold air', null],
      }),
      ...createOlderDoses(migraine, { dayFraction: 0.12, maxDosesPerDay: 1, indications: ['Aura', null] }),
    ],
    stockEvents: [buildStockEvent(ibuprofen, { at: getTimestamp(22.4) })],
    reminders: [
      buildReminder(inhaler, { kind: 'weekly', time: '06:45', weekdays: [1, 3, 5], hideName: false }),
      buildReminder(allergy, { time: '21:00' }),
      buildReminder(ibuprofen, {
        kind: 'custom',
        time: '08:00',
        intervalDays: 3,
        date: toIsoDate(getLocalDay(now)),
        enabled: false,
      }),
    ],
    preferences: { disclaimerAcceptedAt: createdAt, lastExportAt: getTimestamp(12 * 24) },
  };
}
