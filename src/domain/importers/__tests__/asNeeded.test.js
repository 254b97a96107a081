import { convertForeignBackup } from 'domain/importers/convertForeignBackup';
import AS_NEEDED_EXPORT from 'test/fixtures/asNeededExport.json';
import { buildAsNeededExport } from 'test/foreignBackups';

function convertExport(options) {
  const { document, notices } = convertForeignBackup(buildAsNeededExport(options));
  return {
    ...document,
    medication: document.medications[0],
    dose: document.doseEvents[0],
    notices: notices.join('\n'),
  };
}

function convertReflection(reflection) {
  return convertExport({ events: [{ note: `[[asn-dose-reflection-v1]]${JSON.stringify(reflection)}` }] }).dose;
}

describe('the sample export', () => {
  const { document, notices } = convertForeignBackup(AS_NEEDED_EXPORT);
  const [ibuprofen, sumatriptan, salbutamol, loratadine, antacid, naproxen] = document.medications;

  it('maps the fields of a medication', () => {
    expect(ibuprofen).toMatchObject({
      id: 'a1c0ffee-4b7d-4e21-9a3c-000000000001',
      clinicalName: 'Ibuprofen 200 MG Oral Tablet',
      nickname: 'Ibuprofen',
      conceptId: '310965',
      defaultAmount: 2,
      unit: 'tablet',
      maxDoseAmount: 2,
      stock: 18,
      refillThreshold: 5,
      colorHex: '#3478F6',
      archived: false,
    });
  });

  it('prefers the limits of a medication to those of its safety profile', () => {
    expect(ibuprofen).toMatchObject({ minIntervalHours: 6, dailyMax: 6 });
  });

  it('takes missing limits from the safety profile', () => {
    expect(sumatriptan).toMatchObject({ minIntervalHours: 2, dailyMax: 100 });
  });

  it('leaves an empty nickname unset', () => {
    expect(sumatriptan.nickname).toBeNull();
  });

  it('maps SF Symbols to icons', () => {
    expect([ibuprofen.symbol, sumatriptan.symbol, salbutamol.symbol]).toEqual(['tablets', 'brain', 'lungs']);
  });

  it('reads a colour without "#"', () => {
    expect(salbutamol.colorHex).toBe('#30B0C7');
  });

  it('keeps a medication archived', () => {
    expect(loratadine.archived).toBe(true);
  });

  it('takes a missing default dose from the history', () => {
    expect(antacid).toMatchObject({ defaultAmount: 10, unit: 'mL' });
  });

  it('archives a medication that only an event holds, without its outdated stock', () => {
    expect(naproxen).toMatchObject({ clinicalName: 'Naproxen', archived: true, stock: null });
  });

  it('converts each dose_taken event and no other', () => {
    expect(document.doseEvents.map((dose) => [dose.medicationId, dose.takenAt, dose.amount, dose.unit])).toEqual([
      [ibuprofen.id, '2027-01-04T14:30:00.000Z', 2, 'tablet'],
      [sumatriptan.id, '2027-01-05T03:15:00.000Z', 50, 'mg'],
      [ibuprofen.id, '2027-01-06T09:00:00.000Z', 1, 'dose'],
      [salbutamol.id, '2027-01-06T12:00:00.000Z', 2, 'unit'],
      [loratadine.id, '2026-07-01T12:00:00.000Z', 1, 'tablet'],
      [antacid.id, '2027-01-07T02:00:00.000Z', 10, 'mL'],
      [naproxen.id, '2026-11-20T16:45:00.000Z', 1, 'tablet'],
    ]);
  });

  it('keeps a plain note', () => {
    expect(document.doseEvents[0].note).toBe('With lunch');
  });

  it('keeps every part of a reflection', () => {
    expect(document.doseEvents[1]).toMatchObject({
      indication: 'Migraine',
      reliefRating: 'strong',
      note: 'Lay down in the dark\nSymptoms before: 5 of 5\nSymptoms after: 2 of 5\nEffect: 4 of 5\nSide effects: Drowsy, Tingling',
    });
  });

  it('lists what is skipped or changed', () => {
    expect(notices).toEqual([
      'No amount could be read for 1 dose. Each such dose will show as “1 dose”, with any original text in the note.',
      'Naproxen: not in your As Needed list, so will be added as archived.',
      'Salbutamol: amounts will show in “units”, with the original unit in the notes.',
      'Antacid: the usual dose will be the amount you logged most often. Check it before you log.',
      '1 side effect recorded without a dose will be left out.',
      '1 past stock correction will be left out.',
      'As Needed doesn’t export reminders or time zones. Doses will show in this phone’s time zone.',
      'Merging a later backup adds what’s new, and leaves the doses and limits already imported as they are.',
    ]);
  });
});

describe('units', () => {
  const SHARED_UNITS =
    'unit tablet capsule chewable lozenge suppository teaspoon drop puff injection tablespoon vial patch application spray film dose ampule';

  it.each([
    ['milligram', 'mg'],
    ['gram', 'g'],
    ['microgram', 'mcg'],
    ['milliliter', 'mL'],
    ['sachet', 'packet'],
    ...SHARED_UNITS.split(' ').map((unit) => [unit, unit]),
  ])('maps %s to %s', (prescribedUnit, unit) => {
    expect(convertExport({ medication: { prescribedUnit } }).medication).toMatchObject({ unit, notes: null });
  });

  it.each(['liter', 'nebule', 'pen', 'inhaler', 'strip', 'bowl', 'joint', 'dab', 'actuation'])(
    'maps %s to unit and keeps the original in the notes',
    (prescribedUnit) => {
      const { medication } = convertExport({ medication: { prescribedUnit } });

      expect(medication).toMatchObject({ unit: 'unit', notes: `Unit in As Needed: ${prescribedUnit}` });
    },
  );

  it('keeps the original unit in the note of a dose whose medication has another', () => {
    const events = [{ dose: { amount: 1, unit: 'nebule' } }];

    const { dose } = convertExport({ medication: { prescribedUnit: 'puff' }, events });

    expect(dose).toMatchObject({ unit: 'unit', note: 'Amount in As Needed: 1 nebule' });
  });

  it('does not give the unit of the doses to stock without a unit', () => {
    const events = [{ dose: { amount: 400, unit: 'milligram' } }];

    expect(convertExport({ medication: { quantity: 30 }, events }).medication).toMatchObject({
      stock: 30,
      unit: 'unit',
    });
  });
});

describe('reflections', () => {
  it.each([
    [0, null],
    [1, 'none'],
    [2, 'partial'],
    [3, 'partial'],
    [4, 'strong'],
    [5, 'strong'],
  ])('maps effectiveness %d to %s', (effectiveness, expectedRating) => {
    expect(convertReflection({ effectiveness }).reliefRating).toBe(expectedRating);
  });

  it('moves a reason that is too long for indication to the note', () => {
    const reason = 'a'.repeat(121);

    expect(convertReflection({ reason })).toMatchObject({ indication: null, note: `Reason: ${reason}` });
  });

  it('keeps a reflection with malformed JSON as text', () => {
    const note = '[[asn-dose-reflection-v1]]{"reason":"Head';

    expect(convertExport({ events: [{ note }] }).dose.note).toBe(note);
  });
});

describe('a redacted export', () => {
  const { medication, notices } = convertExport({ medication: { clinicalName: '[REDACTED]', nickname: '[REDACTED]' } });

  it('numbers the medications', () => {
    expect(medication).toMatchObject({ clinicalName: 'Unnamed medication 1', nickname: null });
  });

  it('says how to export the names', () => {
    expect(notices).toContain('export again from As Needed with name redaction off');
  });
});

describe('values outside the bounds of the schema', () => {
  it('moves an interval over 72 hours to the notes, with a notice', () => {
    const { medication, notices } = convertExport({ medication: { minimumHoursBetweenDoses: 168 } });

    expect(medication).toMatchObject({ minIntervalHours: null, notes: 'Hours between doses in As Needed: 168' });
    expect(notices).toContain('Ibuprofen: a limit or stock figure is outside what Sincedose accepts.');
  });

  it('imports an amount over 10000 as 1 dose', () => {
    const { dose } = convertExport({ events: [{ dose: { amount: 50_000, unit: 'unit' } }] });

    expect(dose).toMatchObject({ amount: 1, unit: 'dose', note: 'Amount in As Needed: 50000 unit' });
  });

  it('shortens a long name and keeps it whole in the notes', () => {
    const clinicalName = 'a'.repeat(121);

    expect(convertExport({ medication: { clinicalName } }).medication).toMatchObject({
      clinicalName: `${'a'.repeat(119)}…`,
      notes: `Name in As Needed: ${clinicalName}`,
    });
  });

  it('cuts a long note between characters, with a notice', () => {
    const { dose, notices } = convertExport({ events: [{ note: '🤕'.repeat(1001) }] });

    expect(dose.note).toBe(`${'🤕'.repeat(999)}…`);
    expect(notices).toContain('The note on 1 dose will be cut to 2000 characters.');
  });
});

it.each(['2027-01-04 14:30:00Z', '2027-01-04T15:30:00+0100'])('reads a dose dated %s', (date) => {
  expect(convertExport({ events: [{ date }] }).dose.takenAt).toBe('2027-01-04T14:30:00.000Z');
});

describe('incomplete exports', () => {
  it.each([undefined, 'yesterday', '1969-12-31T00:00:00Z'])('skips a dose dated %s, with a notice', (date) => {
    const { doseEvents, notices } = convertExport({ events: [{ date }] });

    expect(doseEvents).toEqual([]);
    expect(notices).toContain('1 dose without a valid time will be left out.');
  });

  it('keeps a dose without a medication under an archived placeholder', () => {
    const { medications, dose } = convertExport({ events: [{ medication: undefined }] });

    expect(medications[1]).toMatchObject({
      id: dose.medicationId,
      clinicalName: 'Unnamed medication 2',
      archived: true,
    });
  });

  it('reports an event of an unknown type', () => {
    expect(convertExport({ events: [{ eventType: 'other' }] }).notices).toContain('1 entry of an unknown kind');
  });

  it('reports that an export without settings can lack limits', () => {
    expect(convertExport().notices).toContain('exported without app settings');
  });
});

it('logs a dose dated after the export before the stock count', () => {
  const { dose } = convertExport({ events: [{ date: '2027-02-01T00:00:00Z' }] });

  expect(dose).toMatchObject({ takenAt: '2027-02-01T00:00:00.000Z', loggedAt: '2027-01-08T17:59:59.999Z' });
});
