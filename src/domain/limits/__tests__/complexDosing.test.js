import { createAppData } from 'domain/appData';
import { checkDose, createCandidateDose } from 'domain/limits/checkDose';
import { getMedicationStatus } from 'domain/limits/status';
import { describeStatus } from 'domain/limits/statusText';
import { getViolationTitle } from 'domain/limits/violationText';
import { buildDose, buildLimitGroup, buildMedication, NOW, US_LOCALE } from 'test/builders';

const checkUsualDose = (data, medication) => checkDose(data, createCandidateDose(medication, { time: NOW }), NOW);
const getBadge = (data, medication, now = NOW) =>
  describeStatus(getMedicationStatus(data, medication, now), { now, locale: US_LOCALE });

describe('a shared maximum of 3000 mg, with 2300 mg taken from products of 325 and 500 mg', () => {
  const first = buildMedication();
  const second = buildMedication();
  const group = buildLimitGroup([first, second], {
    name: 'Acetaminophen',
    unit: 'mg',
    dailyMax: 3000,
    amountsPerUnit: [325, 500],
  });
  const doseEvents = [buildDose(first, { hoursAgo: 20, amount: 4 }), buildDose(second, { hoursAgo: 2, amount: 2 })];
  const collections = { medications: [first, second], limitGroups: [group], doseEvents };
  const data = createAppData(collections);

  it('passes 2 more of the first', () => {
    expect(checkUsualDose(data, first)).toEqual([]);
  });

  it('warns about 2 more of the second', () => {
    expect(checkUsualDose(data, second)).toMatchObject([{ type: 'dailyMax', total: 3300, group }]);
  });

  it('names the shared limit beside the badge', () => {
    expect(getBadge(data, second).detail).toBe('Until 7:40 PM · Acetaminophen: 2300 of 3000 mg in 24 h');
  });

  it('names the shared limit in the warning', () => {
    expect(getViolationTitle(checkUsualDose(data, second)[0])).toBe('Over your Acetaminophen daily maximum');
  });

  it('leaves the name of the shared limit out when names are hidden', () => {
    expect(getViolationTitle(checkUsualDose(data, second)[0], { hideName: true })).toBe(
      'Over your shared daily maximum',
    );
  });

  it('counts an archived member', () => {
    const medications = [{ ...first, archived: true }, second];

    expect(checkUsualDose(createAppData({ ...collections, medications }), second)).toMatchObject([{ total: 3300 }]);
  });

  it("shows the mixed-units line for another member's dose in another unit", () => {
    const mixedData = createAppData({ ...collections, doseEvents: [buildDose(first, { unit: 'mL' })] });

    expect(getBadge(mixedData, second)).toEqual({
      tone: 'neutral',
      label: 'OK',
      detail: 'Mixed units – total not checked',
    });
  });
});

describe('two painkillers of 6 hours each and 3 hours shared, the first taken at 12:00', () => {
  const takenAt = '2027-01-09T12:00:00-05:00';
  const first = buildMedication({ minIntervalHours: 6 });
  const second = buildMedication({ minIntervalHours: 6 });
  const limitGroups = [buildLimitGroup([first, second], { minIntervalHours: 3 })];
  const data = createAppData({
    medications: [first, second],
    limitGroups,
    doseEvents: [buildDose(first, { takenAt })],
  });

  it('makes the second wait until 15:00', () => {
    expect(getBadge(data, second, Date.parse(takenAt)).detail).toBe('Until 3:00 PM · Painkillers spacing');
  });

  it('makes the first wait until 18:00', () => {
    expect(getBadge(data, first, Date.parse(takenAt)).detail).toBe('Until 6:00 PM');
  });

  it('does not apply the shared spacing between doses of one member', () => {
    expect(getBadge(data, { ...first, minIntervalHours: null }, Date.parse(takenAt)).label).toBe('OK');
  });
});

it('reaches a limit of 2 doses per 24 hours with two half tablets', () => {
  const medication = buildMedication({ maxDosesPer24Hours: 2 });
  const doseEvents = [5, 1].map((hoursAgo) => buildDose(medication, { hoursAgo, amount: 0.5 }));

  expect(getBadge(createAppData({ medications: [medication], doseEvents }), medication).label).toBe(
    'Daily max reached',
  );
});

describe('9 days per 30', () => {
  const medication = buildMedication({ maxDaysPer30Days: 9 });
  const createData = (dayOffsets) =>
    createAppData({
      medications: [medication],
      doseEvents: dayOffsets.map((daysAgo) => buildDose(medication, { hoursAgo: daysAgo * 24 + 1 })),
    });

  it('passes a second dose on the ninth day', () => {
    expect(checkUsualDose(createData([0, 1, 2, 3, 4, 5, 6, 7, 29]), medication)).toEqual([]);
  });

  it('warns about a dose on a tenth day', () => {
    const violations = checkUsualDose(createData([1, 2, 3, 4, 5, 6, 7, 8, 29]), medication);

    expect(violations).toMatchObject([{ type: 'maxDaysPer30Days', total: 10 }]);
  });

  it('does not count the day 30 dates ago', () => {
    expect(checkUsualDose(createData([1, 2, 3, 4, 5, 6, 7, 8, 30]), medication)).toEqual([]);
  });

  it('waits until the oldest day leaves the window', () => {
    const badge = getBadge(createData([1, 2, 3, 4, 5, 6, 7, 8, 27]), medication);

    expect(badge).toMatchObject({
      label: 'Wait 2d 9h',
      detail: 'Until 12:00 AM on Jan 12 · 9 of 9 days in the last 30',
    });
  });
});
