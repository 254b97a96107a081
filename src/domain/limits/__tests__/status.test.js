import { createAppData } from 'domain/appData';
import { getMedicationStatus, getWaitProgress } from 'domain/limits/status';
import { describeStatus } from 'domain/limits/statusText';
import { buildDose, buildMedication, NOW, US_LOCALE } from 'test/builders';
import { HOUR_MS } from 'utils/time';

function getStatus(medicationFields, doseFields, now = NOW) {
  const medication = buildMedication(medicationFields);
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  return getMedicationStatus(createAppData({ medications: [medication], doseEvents }), medication, now);
}

function getBadge(medicationFields, doseFields, now = NOW) {
  return describeStatus(getStatus(medicationFields, doseFields, now), { now, locale: US_LOCALE });
}

describe('badge', () => {
  it('reads "Daily max reached", with the time when the default dose fits again', () => {
    const badge = getBadge({ dailyMax: 8 }, [
      { hoursAgo: 23, amount: 1 },
      { hoursAgo: 20, amount: 3 },
      { hoursAgo: 2, amount: 4 },
    ]);

    expect(badge).toEqual({ tone: 'error', label: 'Daily max reached', detail: 'Until 7:40 PM · 8 of 8 in 24 h' });
  });

  it('omits the total when today’s doses alone reach the maximum', () => {
    expect(getBadge({ dailyMax: 8 }, [{ hoursAgo: 2, amount: 8 }]).detail).toBe('Until 1:40 PM tomorrow');
  });

  it('shows the total when it is over the maximum', () => {
    expect(getBadge({ dailyMax: 8 }, [{ hoursAgo: 20, amount: 10 }]).detail).toBe('Until 7:40 PM · 10 of 8 in 24 h');
  });

  it('counts down the spacing, with its clock time', () => {
    const badge = getBadge({ minIntervalHours: 6 }, [{ takenAt: '2027-01-09T11:00:00-05:00' }]);

    expect(badge).toEqual({ tone: 'warning', label: 'Wait 1h 20m', detail: 'Until 5:00 PM' });
  });

  it('waits until the default dose fits when 7 of 8 are used', () => {
    const badge = getBadge({ dailyMax: 8 }, [{ hoursAgo: 20, amount: 7 }]);

    expect(badge).toEqual({ tone: 'warning', label: 'Wait 4h', detail: 'Until 7:40 PM · 7 of 8 in 24 h' });
  });

  it('reads OK within every limit, with the total against the maximum', () => {
    const badge = getBadge({ dailyMax: 8, minIntervalHours: 6 }, [{ hoursAgo: 6 }]);

    expect(badge).toEqual({ tone: 'success', label: 'OK', detail: '2 of 8 tablets in 24 h' });
  });

  it('reads a grey OK with no limits', () => {
    expect(getBadge({}, [{ hoursAgo: 0 }])).toEqual({ tone: 'neutral', label: 'OK', detail: 'No limits set' });
  });

  it('reads a grey OK when another unit is in the window', () => {
    const badge = getBadge({ dailyMax: 8 }, [{ hoursAgo: 1, unit: 'mg', amount: 400 }]);

    expect(badge).toEqual({ tone: 'neutral', label: 'OK', detail: 'Mixed units – total not checked' });
  });

  it('still waits when another unit is in the window', () => {
    const badge = getBadge({ dailyMax: 8, minIntervalHours: 4 }, [{ hoursAgo: 1, unit: 'mg', amount: 400 }]);

    expect(badge).toMatchObject({ label: 'Wait 3h', detail: 'Until 6:40 PM · Mixed units – total not checked' });
  });

  it('rounds the clock time up, so that the wait is over at the time shown', () => {
    expect(getBadge({ minIntervalHours: 6 }, [{ takenAt: '2027-01-09T11:00:01-05:00' }]).detail).toBe('Until 5:01 PM');
  });
});

describe('end time', () => {
  it('is when the last of the limits clears', () => {
    const status = getStatus({ dailyMax: 4, minIntervalHours: 6 }, [{ hoursAgo: 23 }, { hoursAgo: 1 }]);

    expect(status.endTime).toBe(NOW + 5 * HOUR_MS);
  });

  it('uses the maximum when an imported default exceeds it', () => {
    expect(getStatus({ defaultAmount: 10, dailyMax: 8 }, [{ hoursAgo: 4, amount: 1 }]).endTime).toBe(
      NOW + 20 * HOUR_MS,
    );
  });

  it('uses elapsed time across a clock change', () => {
    setTimeZone('Europe/Berlin');
    const takenAt = '2027-03-28T00:30:00+01:00';

    expect(getBadge({ minIntervalHours: 6 }, [{ takenAt }], Date.parse(takenAt)).detail).toBe('Until 7:30 AM');
  });

  it('follows the latest takenAt, not the latest loggedAt', () => {
    const backdatedDose = { hoursAgo: 5, loggedAt: new Date(NOW).toISOString() };

    expect(getStatus({ minIntervalHours: 6 }, [{ hoursAgo: 1 }, backdatedDose]).endTime).toBe(NOW + 5 * HOUR_MS);
  });

  it('passes over a spacing that ends on a day which would exceed the days of use', () => {
    const status = getStatus({ minIntervalHours: 12, maxDaysPer30Days: 1 }, [{ hoursAgo: 0 }]);

    expect(status.endTime).toBe(Date.parse('2027-02-08T00:00-05:00'));
  });
});

describe('24-hour window', () => {
  it('excludes a dose exactly 24 hours old', () => {
    expect(getStatus({ dailyMax: 2 }, [{ hoursAgo: 24 }]).kind).toBe('ok');
  });

  it('includes a dose stamped a few minutes ahead', () => {
    expect(getStatus({ dailyMax: 2 }, [{ hoursAgo: -0.05 }]).kind).toBe('maxReached');
  });

  it('reaches a maximum of 0.3 with three doses of 0.1', () => {
    const status = getStatus({ defaultAmount: 0.1, dailyMax: 0.3 }, [
      { hoursAgo: 3 },
      { hoursAgo: 2 },
      { hoursAgo: 1 },
    ]);

    expect(status).toMatchObject({ kind: 'maxReached', usages: [{ total: 0.3 }] });
  });
});

describe("today's total", () => {
  it('counts the calendar date, not the last 24 hours', () => {
    expect(getStatus({}, [{ hoursAgo: 16 }, { hoursAgo: 15 }]).todayTotals).toEqual([{ unit: 'tablet', amount: 2 }]);
  });

  it('keeps a dose on the date at its own offset', () => {
    expect(getStatus({}, [{ takenAt: '2027-01-08T23:00:00-08:00', utcOffsetMinutes: -480 }]).todayTotals).toEqual([]);
  });

  it('counts a dose dated tomorrow, after a flight west', () => {
    const status = getStatus({}, [{ takenAt: '2027-01-10T01:00:00+09:00', utcOffsetMinutes: 540 }]);

    expect(status.todayTotals).toEqual([{ unit: 'tablet', amount: 2 }]);
  });
});

describe('ring', () => {
  it('fills as the wait passes', () => {
    expect(getWaitProgress(getStatus({ minIntervalHours: 4 }, [{ hoursAgo: 3 }]), NOW)).toBe(0.75);
  });

  it('disappears at OK', () => {
    expect(getWaitProgress(getStatus({ minIntervalHours: 4 }, [{ hoursAgo: 4 }]), NOW)).toBeNull();
  });
});
