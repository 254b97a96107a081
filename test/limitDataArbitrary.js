import * as fc from 'fast-check';

import { createAppData } from 'domain/appData';
import { buildDose, buildLimitGroup, buildMedication } from 'test/builders';

const limitsArbitrary = fc.record({
  minIntervalHours: fc.constantFrom(null, 4, 30, 72),
  dailyMax: fc.constantFrom(null, 3, 6),
  maxDosesPer24Hours: fc.constantFrom(null, null, 2),
  maxDaysPer30Days: fc.constantFrom(null, null, 1, 3),
});

const doseArbitrary = fc.record({
  medicationIndex: fc.nat(3),
  hoursAgo: fc.oneof(fc.integer({ min: -30, max: 30 }), fc.nat(30), fc.nat(40 * 24)),
  amount: fc.constantFrom(1, 2),
  unit: fc.constantFrom('tablet', 'tablet', 'tablet', 'mg'),
  utcOffsetMinutes: fc.constantFrom(-300, -300, -720, 840),
});

/** App data with two active medications and an archived one in a shared limit, and a product that the first replaced. */
export const limitDataArbitrary = fc
  .tuple(limitsArbitrary, limitsArbitrary, limitsArbitrary, fc.array(doseArbitrary, { maxLength: 10 }))
  .map(([firstLimits, secondLimits, groupLimits, doses]) => {
    const replaced = buildMedication({ archived: true });
    const members = [{ ...firstLimits, replacedMedicationIds: [replaced.id] }, secondLimits, { archived: true }].map(
      (fields, index) => buildMedication({ ...fields, nickname: `Medication ${index}` }),
    );
    const medications = [...members, replaced];
    return createAppData({
      medications,
      limitGroups: [buildLimitGroup(members, { ...groupLimits, unit: 'tablet' })],
      doseEvents: doses.map(({ medicationIndex, ...fields }) => buildDose(medications[medicationIndex], fields)),
    });
  });
