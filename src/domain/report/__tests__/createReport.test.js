import { countRangeDays } from 'domain/statistics/datedDoses';
import { buildDose, buildMedication } from 'test/builders';
import { buildReport } from 'test/buildReport';
import { parseIsoDate } from 'utils/time';

const medications = [buildMedication(), buildMedication()];
const [first, second] = medications;
const NOVEMBER = { firstDay: parseIsoDate('2026-11-01'), lastDay: parseIsoDate('2026-11-30') };

const buildNoonDose = (medication, date) => buildDose(medication, { takenAt: `${date}T12:00:00-05:00` });

it('cuts the first and the last month at the ends of the range', () => {
  expect(buildReport({ medications }).months.map(countRangeDays)).toEqual([20, 30, 31, 9]);
});

it('counts the days of use of a medication in each calendar month', () => {
  const dates = ['2026-11-01', '2026-11-30', '2026-11-30', '2027-01-01'];
  const doseEvents = dates.map((date) => buildNoonDose(first, date));

  expect(buildReport({ medications, doseEvents }).sections[0].activeDayCounts).toEqual([0, 2, 0, 1]);
});

it('counts a day with two medications once in the combined days of use', () => {
  const doseEvents = medications.map((medication) => buildNoonDose(medication, '2026-12-05'));

  expect(buildReport({ medications, doseEvents }).activeDayCounts).toEqual([0, 0, 1, 0]);
});

it('selects doses by their own date when their UTC month differs', () => {
  const insideDoses = [
    buildDose(first, { takenAt: '2026-11-01T00:00:00+14:00', utcOffsetMinutes: 840 }),
    buildDose(first, { takenAt: '2026-11-30T23:59:00-11:00', utcOffsetMinutes: -660 }),
  ];
  const outsideDoses = [
    buildDose(first, { takenAt: '2026-10-31T23:59:00-11:00', utcOffsetMinutes: -660 }),
    buildDose(first, { takenAt: '2026-12-01T00:00:00+14:00', utcOffsetMinutes: 840 }),
  ];

  const report = buildReport({ medications, doseEvents: [...insideDoses, ...outsideDoses] }, NOVEMBER);

  expect(report.sections[0].doses).toEqual(insideDoses);
});

it('leaves out the doses of a medication that is not selected', () => {
  const report = buildReport({ medications, doseEvents: [buildDose(second)] }, { medicationIds: [first.id] });

  expect(report).toMatchObject({ datedDoses: [], sections: [{ medication: first }] });
});
