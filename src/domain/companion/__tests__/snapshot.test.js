import * as fc from 'fast-check';

import { createAppData } from 'domain/appData';
import { createSnapshot } from 'domain/companion/createSnapshot';
import { listStatusPeriods } from 'domain/companion/statusPeriods';
import { deleteDose, logDose } from 'domain/doses';
import { listEvents } from 'domain/eventSeries';
import { getMedicationStatus } from 'domain/limits/status';
import { getBadge } from 'domain/limits/statusText';
import { deleteMedication, updateMedication } from 'domain/medications';
import { findMedication } from 'domain/records';
import { buildDose, buildMedication, createSequentialId, NOW, US_LOCALE } from 'test/builders';
import { createFixtureData } from 'test/companionFixtures';
import fixtureSnapshot from 'test/fixtures/companion/snapshot.json';
import watchRowCases from 'test/fixtures/companion/watchRows.json';
import { generateHistory } from 'test/generateHistory';
import { limitDataArbitrary } from 'test/limitDataArbitrary';
import { HOUR_MS } from 'utils/time';

function buildSnapshot(data, options) {
  return createSnapshot(data, { now: NOW, locale: US_LOCALE, processedIds: [], ...options });
}

describe('fixtures', () => {
  const data = createFixtureData();

  it('publishes the snapshot that the Swift and Kotlin tests read', () => {
    expect(buildSnapshot(data, { processedIds: fixtureSnapshot.processedIds })).toEqual(fixtureSnapshot);
  });

  it.each(watchRowCases.filter(({ expected }) => !expected.isPending))(
    'the app’s badge agrees with a watch that $title',
    ({ now, expected }) => {
      const status = getMedicationStatus(data, findMedication(data, expected.medicationId), now);

      expect(getBadge(status, { now })).toEqual({ tone: expected.tone, label: expected.badge });
    },
  );
});

it('has periods that agree with the app’s status at any later time', () => {
  const hoursArbitrary = fc.array(fc.oneof(fc.nat(60), fc.nat(45 * 24)), { minLength: 20, maxLength: 20 });
  fc.assert(
    fc.property(limitDataArbitrary, hoursArbitrary, (data, hourCounts) => {
      const [medication] = data.medications;
      const periods = listStatusPeriods(data, medication, NOW);
      const boundaryTimes = periods.slice(1).flatMap(({ startTime }) => [startTime - 1, startTime]);

      for (const time of [...boundaryTimes, ...hourCounts.map((hourCount) => NOW + hourCount * HOUR_MS)]) {
        const status = getMedicationStatus(data, medication, time);
        expect(periods.findLast(({ startTime }) => startTime <= time)).toMatchObject({
          kind: status.kind,
          tone: getBadge(status, { now: time }).tone,
          waitEndTime: status.endTime,
        });
      }
    }),
  );
});

it.each([
  ['a logged dose', (data, id, environment) => logDose(data, { medicationId: id, source: 'app' }, environment)],
  ['a deleted dose', (data, id, environment) => deleteDose(data, listEvents(data.doseEvents).at(-1).id, environment)],
  ['a new unit', (data, id, environment) => updateMedication(data, id, { unit: 'mg' }, environment)],
  ['a deleted medication', deleteMedication],
])('gives the same snapshot after %s whether or not it reuses the previous one', (_, applyChange) => {
  fc.assert(
    fc.property(limitDataArbitrary, fc.nat(3), (previousData, index) => {
      fc.pre(previousData.doseEvents.partitions.length > 0);
      const previous = { data: previousData, snapshot: buildSnapshot(previousData) };

      const { data } = applyChange(previousData, previousData.medications[index].id, {
        now: NOW,
        createId: createSequentialId,
      });

      expect(buildSnapshot(data, { previous })).toEqual(buildSnapshot(data));
    }),
    { numRuns: 30 },
  );
});

it('recomputes only the medications that a dose affects', () => {
  const previousData = createFixtureData();
  const previous = { data: previousData, snapshot: buildSnapshot(previousData) };
  const request = { medicationId: previousData.medications[2].id, source: 'app' };
  const { data } = logDose(previousData, request, { now: NOW, createId: createSequentialId });

  const { watchMedications } = buildSnapshot(data, { previous });

  const recomputed = watchMedications.filter((item) => !previous.snapshot.watchMedications.includes(item));
  expect(recomputed.map(({ name }) => name)).toEqual(['Day syrup', 'Night syrup']);
});

it('holds no note or reason', () => {
  const medication = buildMedication({ notes: 'private' });
  const doseEvents = [buildDose(medication, { note: 'private', indication: 'private' })];

  expect(JSON.stringify(buildSnapshot(createAppData({ medications: [medication], doseEvents })))).not.toMatch(
    'private',
  );
});

it('omits an archived medication', () => {
  const data = createAppData({ medications: [buildMedication({ archived: true })] });

  expect(JSON.stringify(buildSnapshot(data))).not.toMatch(/ibuprofen/i);
});

it('gives Siri no names to suggest while the app lock is on', () => {
  const data = createAppData({ medications: [buildMedication()], preferences: { appLockEnabled: true } });

  expect(buildSnapshot(data).phraseMedications).toEqual([]);
});

it('stays small for 20 medications and 10,000 doses', () => {
  const snapshot = buildSnapshot(createAppData(generateHistory({ yearCount: 2 })));

  expect(JSON.stringify(snapshot).length).toBeLessThan(40_000);
  expect(JSON.stringify(snapshot.watchMedications).length).toBeLessThan(10_000);
});
