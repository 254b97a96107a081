import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import isObject from 'lodash/isObject';
import set from 'lodash/set';

import { parseImportFile } from 'domain/backup/importFile';
import { convertForeignBackup } from 'domain/importers/convertForeignBackup';
import AS_NEEDED_EXPORT from 'test/fixtures/asNeededExport.json';
import MED_TIMER_BACKUP from 'test/fixtures/medTimerBackup.json';
import { buildAsNeededExport, buildMedTimerBackup, EVENT_SECONDS } from 'test/foreignBackups';

const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('__proto__', '\uD83E', 'a'.repeat(3000)));
const numbers = fc.double({ noNaN: true, noDefaultInfinity: true });

const asNeededOptions = fc.record({
  medication: fc.record(
    {
      clinicalName: texts,
      nickname: texts,
      rxNormCode: texts,
      prescribedUnit: texts,
      displayColorHex: texts,
      prescribedDoseAmount: numbers,
      minimumHoursBetweenDoses: numbers,
      maximumDailyDoseAmount: numbers,
      quantity: numbers,
    },
    { requiredKeys: [] },
  ),
  events: fc.array(fc.record({ dose: fc.option(fc.record({ amount: numbers, unit: texts })), note: texts })),
});

const medicineNames = fc.oneof(fc.constantFrom('Ibuprofen', 'IBUPROFEN', 'Ibuprofen (2/21)'), texts);
const amountTexts = fc.oneof(fc.stringMatching(/^[0-9.,/ ½-]{0,6}(mg|tabs)?$/), texts);
const reminderIds = fc.integer({ min: -1, max: 2 });
const medTimerOptions = fc.record({
  medicines: fc.array(
    fc.record({
      name: medicineNames,
      unit: texts,
      notes: texts,
      amount: numbers,
      color: fc.integer(),
      useColor: fc.boolean(),
      reminders: fc.array(fc.record({ reminderId: reminderIds, amount: amountTexts }), { maxLength: 2 }),
    }),
    { maxLength: 3 },
  ),
  events: fc.array(
    fc.record({
      medicineName: medicineNames,
      amount: amountTexts,
      notes: texts,
      reminderId: reminderIds,
      remindedTimestamp: fc.constantFrom(0, EVENT_SECONDS, EVENT_SECONDS - 60),
    }),
  ),
});

async function importBackup(backup) {
  return (await parseImportFile(JSON.stringify(backup))).collections;
}

function listPaths(value) {
  const entries = isObject(value) ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

it.each([[null], [7], ['text'], [[]], [{ medications: [], events: [] }]])('does not recognize %j', (parsedJson) => {
  expect(convertForeignBackup(parsedJson)).toBeNull();
});

it('names the app and the field of an invalid value', () => {
  const backup = buildMedTimerBackup({ events: [{ processedTimestamp: 'noon' }] });

  expect(() => convertForeignBackup(backup)).toThrow(/MedTimer backup has an invalid .*processedTimestamp.*noon/);
});

describe.each([
  ['As Needed', AS_NEEDED_EXPORT, asNeededOptions, buildAsNeededExport],
  ['MedTimer', MED_TIMER_BACKUP, medTimerOptions, buildMedTimerBackup],
])('%s', (_, sampleBackup, optionsArbitrary, buildBackup) => {
  it('yields a valid record for every dose, whatever the names, amounts and notes', async () => {
    await fc.assert(
      fc.asyncProperty(optionsArbitrary, async (options) => {
        expect((await importBackup(buildBackup(options))).doseEvents).toHaveLength(options.events.length);
      }),
    );
  });

  it('yields the same earlier doses from a backup with more events', async () => {
    await fc.assert(
      fc.asyncProperty(optionsArbitrary, fc.nat(10), async (options, earlierCount) => {
        const laterBackup = buildBackup(options);
        const earlierBackup = buildBackup({ ...options, events: options.events.slice(0, earlierCount) });

        const { doseEvents } = await importBackup(laterBackup);

        expect(doseEvents.slice(0, earlierCount)).toEqual((await importBackup(earlierBackup)).doseEvents);
      }),
    );
  });

  it('accepts or refuses, but never crashes on, a backup with one value replaced', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...listPaths(sampleBackup)), fc.jsonValue(), async (path, value) => {
        const outcome = await importBackup(set(cloneDeep(sampleBackup), path, value)).then(
          () => 'accepted',
          (error) => error.name,
        );

        expect(['accepted', 'UnsupportedFileError']).toContain(outcome);
      }),
      { numRuns: 300 },
    );
  });
});
