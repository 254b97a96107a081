import { renderReportHtml } from 'domain/report/renderReportHtml';
import { buildDose, buildLimitGroup, buildMedication, GERMAN_LOCALE, US_LOCALE } from 'test/builders';
import { buildReport } from 'test/buildReport';

const medication = buildMedication({ strength: '200 mg', minIntervalHours: 6, dailyMax: 6 });

function renderHtml(collections, options) {
  return renderReportHtml(buildReport(collections, options), US_LOCALE);
}

function renderDoses(doseFields, options) {
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  return renderHtml({ medications: [medication], doseEvents }, options);
}

it('escapes markup in every field that the user enters', () => {
  const text = '<b>"x"</b>';
  const markedUp = buildMedication({ clinicalName: text, nickname: text, strength: '<b>1', form: '<b>2' });
  const collections = {
    medications: [markedUp],
    doseEvents: [buildDose(markedUp, { note: text, indication: text, strength: text })],
    limitGroups: [buildLimitGroup([markedUp], { name: text, minIntervalHours: 3 })],
  };

  const source = renderHtml(collections, { includesNotes: true });

  expect(source).not.toContain('<b>');
  expect(source).toContain('&lt;b&gt;&quot;x&quot;&lt;/b&gt;');
});

it.each([true, false])('follows includesNotes=%s', (includesNotes) => {
  expect(renderDoses([{ note: 'Felt dizzy' }], { includesNotes }).includes('Felt dizzy')).toBe(includesNotes);
});

it('states the limits that the user set', () => {
  expect(renderDoses([{}])).toContain('At least 6 hours apart, at most 6 tablets in 24 hours');
});

it('totals each strength separately when the strength has changed', () => {
  expect(renderDoses([{ hoursAgo: 48, strength: '400 mg', amount: 1 }, {}])).toContain(
    '1 tablet (strength 400 mg) and 2 tablets (strength 200 mg)',
  );
});

it('counts reasons and relief', () => {
  const source = renderDoses([{ indication: 'Aura', reliefRating: 'strong' }, { indication: 'Aura' }]);

  expect(source).toContain('Aura (2)');
  expect(source).toContain('A lot (1), A little (0), No (0)');
});

it('says when logging began only if that is inside the range', () => {
  expect(renderDoses([{}])).toContain('First logged');
  expect(renderDoses([{ hoursAgo: 100 * 24 }, {}])).not.toContain('First logged');
});

it('shows a dose at its own UTC offset in the clock format of the phone', () => {
  const dose = buildDose(medication, { takenAt: '2026-12-05T21:15:00+09:00', utcOffsetMinutes: 540 });
  const report = buildReport({ medications: [medication], doseEvents: [dose] });

  expect(renderReportHtml(report, GERMAN_LOCALE)).toContain('<td>21:15</td>');
});

it('does not reveal an unselected medication through the name of a shared limit', () => {
  const medications = [medication, buildMedication({ nickname: 'Oxycodone' })];
  const limitGroups = [buildLimitGroup(medications, { name: 'With Oxycodone', minIntervalHours: 3 })];

  const source = renderHtml({ medications, limitGroups }, { medicationIds: [medication.id] });

  expect(source).toContain('At least 3 hours between different medications');
  expect(source).not.toContain('Oxycodone');
});

it.each([
  ['no doses', []],
  ['one dose without optional fields', [{ strength: null }]],
  ['mixed units', [{}, { unit: 'mg' }]],
])('prints no missing value for %s', (_, doseFields) => {
  expect(renderDoses(doseFields, { includesNotes: true })).not.toMatch(/NaN|Infinity|undefined|null|false|\[object/);
});
