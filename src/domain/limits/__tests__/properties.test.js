import * as fc from 'fast-check';

import { createAppData } from 'domain/appData';
import { checkDose, createCandidateDose } from 'domain/limits/checkDose';
import { getMedicationStatus } from 'domain/limits/status';
import { buildDose, buildLimitGroup, buildMedication } from 'test/builders';
import { MINUTE_MS, toTimestamp } from 'utils/time';

import { GRID_MS, runReferenceCheck } from './referenceCheck';

/** Two days before Berlin's clocks go forward, and six before a new month. */
const START_TIME = Date.parse('2027-03-26T00:00Z');
const PROPERTY_OPTIONS = { numRuns: 300 };

const createLimitArbitrary = (...values) => fc.option(fc.constantFrom(...values), { freq: 2 });
const createLimitsArbitrary = (fields) =>
  fc.record({
    minIntervalHours: createLimitArbitrary(0.5, 4, 12, 72),
    maxDosesPer24Hours: createLimitArbitrary(1, 2, 4),
    maxDaysPer30Days: createLimitArbitrary(1, 3, 6),
    ...fields,
  });
const amountArbitrary = fc.constantFrom(0.1, 0.5, 1, 2, 3);
const stepsAgoArbitrary = fc.oneof(fc.nat(60), fc.nat(48 * 35));
const doseArbitrary = fc.record({
  medicationIndex: fc.nat(1),
  stepsAgo: stepsAgoArbitrary,
  amount: amountArbitrary,
  unit: fc.constantFrom('tablet', 'tablet', 'tablet', 'mg'),
  utcOffsetMinutes: fc.constantFrom(60, 60, 120, -600, 780),
});

const scenarioArbitrary = fc
  .record({
    now: fc.nat(48 * 8).map((stepCount) => START_TIME + stepCount * GRID_MS),
    ownLimits: createLimitsArbitrary({
      dailyMax: createLimitArbitrary(2, 4.3, 8),
      maxDoseAmount: createLimitArbitrary(2),
    }),
    sharedLimits: createLimitsArbitrary({ dailyMax: createLimitArbitrary(650, 1500, 3000) }),
    doses: fc.array(doseArbitrary, { maxLength: 16, size: 'max' }),
  })
  .map(({ now, ownLimits, sharedLimits, doses }) => {
    const medications = [buildMedication(ownLimits), buildMedication()];
    const collections = {
      medications,
      limitGroups: [buildLimitGroup(medications, { ...sharedLimits, unit: 'mg', amountsPerUnit: [325, 500] })],
      doseEvents: doses.map(({ medicationIndex, stepsAgo, ...fields }) =>
        buildDose(medications[medicationIndex], { ...fields, takenAt: toTimestamp(now - stepsAgo * GRID_MS) }),
      ),
    };
    return { now, collections, medication: medications[0], data: createAppData(collections) };
  });

function passesReference({ collections, medication }, time) {
  return runReferenceCheck(collections, createCandidateDose(medication, { time }), time).length === 0;
}

function getStatus({ data, medication, now }) {
  return getMedicationStatus(data, medication, now);
}

beforeEach(() => setTimeZone('Europe/Berlin'));

it('finds the same violations as the reference, for any backdated dose', () => {
  fc.assert(
    fc.property(scenarioArbitrary, stepsAgoArbitrary, amountArbitrary, (scenario, stepsAgo, amount) => {
      const { now, data, collections, medication } = scenario;
      const candidate = createCandidateDose(medication, { time: now - stepsAgo * GRID_MS, amount });

      const violations = checkDose(data, candidate, now).map(
        ({ group, type }) => `${group ? 'shared' : 'own'} ${type}`,
      );

      expect(violations).toEqual(runReferenceCheck(collections, candidate, now));
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads OK exactly when the reference passes the default dose', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      expect(getStatus(scenario).kind === 'ok').toBe(passesReference(scenario, scenario.now));
    }),
    PROPERTY_OPTIONS,
  );
});

describe('during a wait', () => {
  const waitArbitrary = scenarioArbitrary.filter((scenario) => getStatus(scenario).kind !== 'ok');

  it('passes the default dose at the end time', () => {
    fc.assert(
      fc.property(waitArbitrary, (scenario) => {
        expect(passesReference(scenario, getStatus(scenario).endTime)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fails the default dose a minute before the end time', () => {
    fc.assert(
      fc.property(waitArbitrary, (scenario) => {
        expect(passesReference(scenario, getStatus(scenario).endTime - MINUTE_MS)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fails the default dose at any earlier time', () => {
    fc.assert(
      fc.property(waitArbitrary, fc.nat(99), (scenario, percentage) => {
        const time = scenario.now + ((getStatus(scenario).endTime - scenario.now) * percentage) / 100;

        expect(passesReference(scenario, time)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
