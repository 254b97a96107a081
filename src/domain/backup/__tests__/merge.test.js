import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { createAppData, toCollections } from 'domain/appData';
import { mergeCollections } from 'domain/backup/merge';
import { addPlaceholderMedications } from 'domain/backup/placeholders';
import { assertIntegrity } from 'domain/backup/validation';
import { deleteDose, logDose, restoreDose, updateDose } from 'domain/doses';
import { findLatestEvent } from 'domain/eventSeries';
import { updateLimitGroup } from 'domain/limitGroups/transitions';
import { deleteMedication, updateMedication } from 'domain/medications';
import { replaceProduct } from 'domain/productReplacement';
import { findMedication } from 'domain/records';
import { addRefill, setStockCount } from 'domain/stock';
import {
  buildDose,
  buildLimitGroup,
  buildMedication,
  buildReminder,
  buildStockEvent,
  createSequentialId,
  NOW,
} from 'test/builders';
import { MINUTE_MS } from 'utils/time';

const medication = buildMedication({ stock: 20, refillThreshold: 15 });
const otherMedication = buildMedication({ nickname: 'Naproxen' });
const dose = buildDose(medication, { hoursAgo: 48 });
const baseData = createAppData({
  medications: [medication, otherMedication],
  doseEvents: [dose],
  stockEvents: [buildStockEvent(medication, { hoursAgo: 24, reason: 'adjust', countedStock: 20 })],
  reminders: [buildReminder(medication)],
  limitGroups: [
    buildLimitGroup([medication, otherMedication], { unit: 'mg', dailyMax: 3000, amountsPerUnit: [500, 325] }),
  ],
});

// An edit is [minutes after NOW, transition, ...arguments].
const logAt = (minute, amount, unit) => [minute, logDose, { medicationId: medication.id, source: 'app', amount, unit }];
const renameAt = (minute, nickname) => [minute, updateMedication, medication.id, { nickname }];
const refillAt = (minute, amount) => [minute, addRefill, medication.id, amount];
const countAt = (minute, stock) => [minute, setStockCount, medication.id, stock];
const [group] = baseData.limitGroups;
const renameGroupAt = (minute) => [minute, updateLimitGroup, group.id, { name: 'Renamed' }];
const changeUnitAt = (minute) => [
  minute,
  updateMedication,
  medication.id,
  { unit: 'mL', amountsPerUnit: { [group.id]: 32 } },
];
const replaceProductAt = (minute) => [
  minute,
  replaceProduct,
  medication.id,
  { strength: '650 mg', amountsPerUnit: { [group.id]: 650 } },
];
const deleteMedicationAt = (minute) => [minute, deleteMedication, medication.id];

function applyEdit(data, [minute, transition, ...transitionArguments]) {
  return transition(data, ...transitionArguments, { now: NOW + minute * MINUTE_MS, createId: createSequentialId }).data;
}

const editCopy = (edits) => toCollections(edits.reduce(applyEdit, baseData));
const mergeCopies = (localEdits, importedEdits) => mergeCollections(editCopy(localEdits), editCopy(importedEdits));

describe('records', () => {
  it.each([
    { localMinute: 1, importedMinute: 2, expected: 'Imported' },
    { localMinute: 2, importedMinute: 1, expected: 'Local' },
    { localMinute: 1, importedMinute: 1, expected: 'Local' },
  ])(
    'keeps $expected of edits at minutes $localMinute and $importedMinute',
    ({ localMinute, importedMinute, expected }) => {
      const merged = mergeCopies([renameAt(localMinute, 'Local')], [renameAt(importedMinute, 'Imported')]);

      expect(merged.medications[0].nickname).toBe(expected);
    },
  );

  it('keeps the local preferences', () => {
    const imported = { ...editCopy([]), preferences: { ...baseData.preferences, theme: 'dark' } };

    expect(mergeCollections(editCopy([]), imported).preferences.theme).toBe('system');
  });

  it('adds a shared limit with its members', () => {
    expect(mergeCollections(toCollections(createAppData()), editCopy([])).limitGroups).toEqual(baseData.limitGroups);
  });

  it('replaces a placeholder with the real medication, even one that was never edited', () => {
    const local = addPlaceholderMedications({ ...editCopy([]), medications: [otherMedication] });
    const medications = [{ ...medication, updatedAt: '1970-01-01T00:00:00.000Z' }, otherMedication];

    const merged = mergeCollections(local, { ...editCopy([]), medications });

    expect(findMedication(merged, medication.id).nickname).toBe('Ibuprofen');
  });
});

describe('deletions', () => {
  it('does not bring back a dose that was deleted here', () => {
    expect(mergeCopies([[1, deleteDose, dose.id]], []).doseEvents).toEqual([]);
  });

  it('removes a dose that was deleted in the other copy', () => {
    expect(mergeCopies([], [[1, deleteDose, dose.id]])).toMatchObject({
      doseEvents: [],
      tombstones: [{ id: dose.id }],
    });
  });

  it('keeps a dose that was edited after its deletion', () => {
    const merged = mergeCopies([[1, deleteDose, dose.id]], [[2, updateDose, dose.id, { note: 'Later' }]]);

    expect(merged).toMatchObject({ doseEvents: [{ note: 'Later' }], tombstones: [] });
  });

  it('keeps a dose whose deletion was undone', () => {
    const deletion = [1, deleteDose, dose.id];

    expect(mergeCopies([deletion, [2, restoreDose, dose]], [deletion]).doseEvents).toHaveLength(1);
  });

  it('removes the doses, stock events, reminders and memberships of a deleted medication', () => {
    expect(mergeCopies([logAt(1, 2)], [deleteMedicationAt(2)])).toMatchObject({
      medications: [otherMedication],
      doseEvents: [],
      stockEvents: [],
      reminders: [],
      limitGroups: [{ members: [{ medicationId: otherMedication.id }] }],
    });
  });

  describe.each([
    ['this copy', [deleteMedicationAt(1)], [logAt(2, 2)]],
    ['the other copy', [logAt(2, 2)], [deleteMedicationAt(1)]],
  ])('a medication with a dose logged after %s deleted it', (_, localEdits, importedEdits) => {
    const merged = mergeCopies(localEdits, importedEdits);

    it('returns archived, with its doses', () => {
      expect(findMedication(merged, medication.id).archived).toBe(true);
      expect(merged.doseEvents).toHaveLength(2);
    });

    it('counts toward its shared limit again', () => {
      expect(merged.limitGroups[0].members).toHaveLength(2);
    });
  });
});

describe('shared limits', () => {
  const listAmountsPerUnit = ({ limitGroups }) => limitGroups[0].members.map(({ amountPerUnit }) => amountPerUnit);

  it.each([
    ['a new product', replaceProductAt(1), [500, 325, 650]],
    ['a new unit', changeUnitAt(1), [32, 325]],
  ])('keep the amount of %s when the other copy renamed the group later', (_, edit, expectedAmounts) => {
    expect(listAmountsPerUnit(mergeCopies([edit], [renameGroupAt(2)]))).toEqual(expectedAmounts);
    expect(listAmountsPerUnit(mergeCopies([renameGroupAt(2)], [edit]))).toEqual(expectedAmounts);
  });

  it.each([
    ['a new product', replaceProductAt(1), [500, 325, null]],
    ['a new unit', changeUnitAt(1), [null, 325]],
  ])('leave the amount of %s unset when only the other copy has the group', (_, edit, expectedAmounts) => {
    const local = { ...editCopy([edit]), limitGroups: [] };

    expect(listAmountsPerUnit(mergeCollections(local, editCopy([])))).toEqual(expectedAmounts);
  });
});

describe('stock', () => {
  it.each([
    ['deducts the doses of both copies', [logAt(1, 2)], [logAt(2, 4)], 14],
    ['adds a later refill', [logAt(1, 2)], [refillAt(2, 10)], 28],
    ['starts from the latest count', [logAt(1, 2), logAt(3, 1)], [countAt(2, 7)], 6],
    ['stops at 0 before a later refill', [logAt(1, 15), refillAt(3, 10)], [logAt(2, 15)], 10],
    ['stays untracked after tracking ended', [logAt(2, 2)], [countAt(1, null)], null],
    ['ignores a dose in another unit', [], [logAt(1, 400, 'mg')], 20],
    ['keeps local doses when the imported medication is newer', [logAt(1, 2)], [renameAt(2, 'Imported')], 18],
  ])('%s', (_, localEdits, importedEdits, expectedStock) => {
    expect(mergeCopies(localEdits, importedEdits).medications[0].stock).toBe(expectedStock);
  });

  it('ignores a count in a unit that the merged medication does not have', () => {
    const unitChange = [1, updateMedication, medication.id, { unit: 'mg', stock: 4000 }];

    const merged = mergeCopies([renameAt(2, 'Local')], [unitChange]);

    expect(merged.medications[0]).toMatchObject({ unit: 'tablet', stock: 20 });
  });

  it('clears refillAlertSent when stock rises above the threshold', () => {
    expect(mergeCopies([logAt(1, 6)], [refillAt(2, 10)]).medications[0].refillAlertSent).toBe(false);
  });

  it('does not set refillAlertSent when stock falls to the threshold', () => {
    expect(mergeCopies([], [logAt(1, 6), renameAt(2, 'Imported')]).medications[0].refillAlertSent).toBe(false);
  });
});

describe('properties', () => {
  function deleteLatestDose(data, environment) {
    const latestDose = findLatestEvent(data.doseEvents, 'medicationId', medication.id);
    return latestDose ? deleteDose(data, latestDose.id, environment) : { data };
  }

  // Few distinct minutes, so that ties are common.
  const minute = fc.integer({ min: 0, max: 5 });
  const edit = fc
    .tuple(minute, fc.integer({ min: 1, max: 15 }))
    .chain(([at, amount]) =>
      fc.constantFrom(
        logAt(at, amount),
        refillAt(at, amount),
        countAt(at, amount),
        renameGroupAt(at),
        changeUnitAt(at),
        replaceProductAt(at),
        renameAt(at, `Name ${amount}`),
        [at, deleteLatestDose],
      ),
    );
  const copy = fc
    .tuple(fc.array(edit), fc.array(minute.map(deleteMedicationAt), { maxLength: 1 }))
    .map(([edits, deletions]) => editCopy([...sortBy(edits, 0), ...deletions]));

  it('changes nothing when the same file is merged again', () => {
    fc.assert(
      fc.property(copy, copy, (local, imported) => {
        const merged = toCollections(createAppData(mergeCollections(local, imported)));

        expect(mergeCollections(merged, imported)).toEqual(merged);
      }),
      { numRuns: 300 },
    );
  });

  it('changes nothing when a copy is merged with itself', () => {
    fc.assert(
      fc.property(copy, (local) => {
        expect(mergeCollections(local, structuredClone(local))).toEqual(local);
      }),
    );
  });

  it('gives unique ids and no reference to a missing medication', () => {
    fc.assert(
      fc.property(copy, copy, (local, imported) => {
        expect(() => assertIntegrity(mergeCollections(local, imported))).not.toThrow();
      }),
    );
  });
});
