import { convertForeignBackup } from 'domain/importers/convertForeignBackup';
import { findMedication } from 'domain/records';
import MED_TIMER_BACKUP from 'test/fixtures/medTimerBackup.json';
import { buildMedTimerBackup, EVENT_SECONDS } from 'test/foreignBackups';

function convertBackup(options) {
  const { document, notices } = convertForeignBackup(buildMedTimerBackup(options));
  return { ...document, notices: notices.join('\n') };
}

function listDoseMedicationNames(options) {
  const document = convertBackup(options);
  return document.doseEvents.map((dose) => findMedication(document, dose.medicationId).clinicalName);
}

describe('the sample backup', () => {
  const { document, notices } = convertForeignBackup(MED_TIMER_BACKUP);
  const [paracetamol, diphenhydramine, prednisolone, heatGel, coughSyrup] = document.medications;

  it('maps the fields of a medicine', () => {
    expect(paracetamol).toMatchObject({
      clinicalName: 'Paracetamol',
      defaultAmount: 2,
      unit: 'tablet',
      stock: 14.5,
      refillThreshold: 4,
      colorHex: '#2196F3',
      notes: 'In the bathroom cabinet',
      minIntervalHours: null,
      dailyMax: null,
    });
  });

  it('ignores color when useColor is false', () => {
    expect(diphenhydramine.colorHex).toBe('#0F766E');
  });

  it('takes a missing unit from the reminders', () => {
    expect(diphenhydramine).toMatchObject({ defaultAmount: 1, unit: 'capsule' });
  });

  it('tracks a stock of 0 only with a stock reminder', () => {
    expect([diphenhydramine.stock, prednisolone.stock]).toEqual([null, 0]);
  });

  it('archives a medicine that only an event names', () => {
    expect(coughSyrup).toMatchObject({ clinicalName: 'Cough syrup', archived: true });
  });

  it('converts each taken dose and no other event', () => {
    const rows = document.doseEvents.map((dose) => [
      dose.medicationId,
      dose.takenAt,
      dose.amount,
      dose.unit,
      dose.note,
    ]);

    expect(rows).toEqual([
      [paracetamol.id, '2027-01-02T13:05:00.000Z', 2, 'tablet', 'After breakfast'],
      [paracetamol.id, '2026-12-01T13:00:00.000Z', 2, 'tablet', 'Name in MedTimer: Panadol'],
      [paracetamol.id, '2027-01-03T20:10:00.000Z', 0.5, 'tablet', null],
      [paracetamol.id, '2027-01-04T08:00:00.000Z', 1, 'dose', 'Amount in MedTimer: 1,000 mg'],
      [diphenhydramine.id, '2027-01-05T03:05:00.000Z', 1, 'capsule', 'Amount in MedTimer: 1 capsule (25 mg)'],
      [prednisolone.id, '2026-12-10T13:05:00.000Z', 5, 'mg', null],
      [heatGel.id, '2027-01-05T17:00:00.000Z', 1, 'dose', null],
      [heatGel.id, '2027-01-06T17:00:00.000Z', 1, 'dose', 'Amount in MedTimer: ?'],
      [coughSyrup.id, '2026-10-15T23:05:00.000Z', 10, 'mL', null],
    ]);
  });

  it('dates the backup by its latest processed event, not by a later unanswered reminder', () => {
    expect(document.exportedAt).toBe('2027-01-07T18:00:01.000Z');
  });

  it('keeps nothing of the settings', () => {
    expect(convertForeignBackup({ ...MED_TIMER_BACKUP, settings: undefined }).document).toEqual(document);
  });

  it('lists what is skipped or changed', () => {
    expect(notices).toEqual([
      'No amount could be read for 3 doses. Each such dose will show as “1 dose”, with any original text in the note.',
      '1 dose with extra text in the amount will use the first number, with the full text in the note.',
      'Cough syrup: not in your MedTimer list, so will be added as archived.',
      'Prednisolone: the usual dose will be the amount you logged most often. Check it before you log.',
      'Heat gel: no usual dose could be read, so it will show as 1. Set it before you log.',
      '1 dose logged under an earlier name will use the current one, with the earlier name in the note.',
      '2 skipped or unanswered reminders will be left out.',
      '3 past refills, stock alerts or expiry alerts will be left out.',
      'Reminder schedules, tags, expiry dates and settings will be left out. Doses will show in this phone’s time zone.',
      'MedTimer has no dose limits, so set yours after the import.',
      'Merging a later backup adds what’s new, and leaves the doses and limits already imported as they are.',
    ]);
  });

  it('derives the ids that earlier imports stored', () => {
    expect([paracetamol.id, document.doseEvents[0].id]).toEqual([
      '5c2f107d-27cd-5751-bd64-43c1706386ad',
      '0f9d3198-5b70-5732-b1ec-00006b38f4d0',
    ]);
  });
});

describe('joining events to medicines', () => {
  it('matches a typed name whatever its case and spacing', () => {
    expect(listDoseMedicationNames({ events: [{ medicineName: ' ibuprofen ' }] })).toEqual(['Ibuprofen']);
  });

  it('creates one medication for every cycle day of a deleted medicine', () => {
    const events = ['Steroid (1/5)', 'Steroid (2/5)'].map((medicineName) => ({ medicineName, reminderId: 7 }));

    expect(listDoseMedicationNames({ events })).toEqual(['Steroid', 'Steroid']);
  });

  describe('with strengths that look like cycle suffixes', () => {
    const names = ['Co-codamol (8/500)', 'Co-codamol (30/500)'];

    it('keeps listed medicines apart', () => {
      const medicines = names.map((name) => ({ name }));
      const events = names.map((medicineName) => ({ medicineName, reminderId: 7 }));

      expect(listDoseMedicationNames({ medicines, events })).toEqual(names);
    });

    it('keeps unlisted manual doses apart', () => {
      expect(listDoseMedicationNames({ events: names.map((medicineName) => ({ medicineName })) })).toEqual(names);
    });
  });

  describe('with two medicines of the same name', () => {
    const medicines = [{ reminders: [{ reminderId: 1 }] }, { reminders: [{ reminderId: 2 }] }];

    it('tells them apart by reminderId', () => {
      const { medications, doseEvents } = convertBackup({ medicines, events: [{ reminderId: 2 }] });

      expect(medications.findIndex(({ id }) => id === doseEvents[0].medicationId)).toBe(1);
    });

    it('reports a manual dose as ambiguous', () => {
      expect(convertBackup({ medicines, events: [{}] }).notices).toContain('1 dose could belong to several medicines');
    });
  });
});

describe('dose ids', () => {
  const listIds = (events) => convertBackup({ events }).doseEvents.map(({ id }) => id);

  it('differ between two identical events', () => {
    expect(new Set(listIds([{}, {}])).size).toBe(2);
  });

  it('stay the same when the time taken, the amount and the note are edited', () => {
    expect(listIds([{ processedTimestamp: EVENT_SECONDS + 600, amount: '3', notes: 'Late' }])).toEqual(listIds([{}]));
  });

  it('stay the same when another reminder at that time is marked as taken', () => {
    const [earlierId] = listIds([{ reminderId: 1, status: 'RAISED' }, { reminderId: 2 }]);

    expect(listIds([{ reminderId: 1 }, { reminderId: 2 }])[1]).toBe(earlierId);
  });
});

it('reads a bare amount in the unit that the medicine had at the time', () => {
  const { doseEvents } = convertBackup({ medicines: [{ unit: 'mg' }], events: [{ amount: '1', stockUnit: 'tablet' }] });

  expect(doseEvents).toMatchObject([{ amount: 1, unit: 'tablet' }]);
});

it('reports a medicine whose amounts have no unit', () => {
  expect(convertBackup({ events: [{ amount: '2' }] }).notices).toContain('Ibuprofen: the file gives no unit');
});

it('reads the stock reminder that an older version keeps on the medicine', () => {
  const { medications } = convertBackup({
    medicines: [{ outOfStockReminder: 'ONCE', outOfStockReminderThreshold: 5 }],
  });

  expect(medications).toMatchObject([{ stock: 0, refillThreshold: 5 }]);
});

it('reports an event with an unknown status', () => {
  expect(convertBackup({ events: [{ status: 'SNOOZED' }] }).notices).toContain('1 entry with an unknown status');
});

it('names at most five medications in a notice', () => {
  const events = [...'ABCDEFG'].map((medicineName) => ({ medicineName }));

  expect(convertBackup({ events }).notices).toContain('A, B, C, D, E and 2 more: not in your MedTimer list');
});

it.each([
  ['events', 'has no event data'],
  ['medicines', 'has no medicine data'],
])('refuses a backup without %s', (section, expectedMessage) => {
  expect(() => convertForeignBackup({ ...MED_TIMER_BACKUP, [section]: undefined })).toThrow(expectedMessage);
});
