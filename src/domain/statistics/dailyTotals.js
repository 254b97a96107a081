// Here a unit of null means that doses are counted, not summed. A medication of null means all medications.

import { countRangeDays } from 'domain/statistics/datedDoses';
import { roundAmount, sumAmounts } from 'utils/numbers';

/** Returns the unit that all of datedDoses have, or null if their amounts cannot be summed. */
function findCommonUnit(datedDoses, medication) {
  if (!medication) {
    return null;
  }
  const unit = datedDoses[0]?.dose.unit ?? medication.unit;
  return datedDoses.every(({ dose }) => dose.unit === unit) ? unit : null;
}

function getTotal(datedDoses, unit) {
  return unit === null ? datedDoses.length : sumAmounts(datedDoses.map(({ dose }) => dose.amount));
}

/** Returns the medication's own 24-hour maximum in unit, or null if it has none. */
function findDailyLimit(medication, unit) {
  if (unit === null) {
    return medication?.maxDosesPer24Hours ?? null;
  }
  return unit === medication.unit ? medication.dailyMax : null;
}

/** Returns the totals of datedDoses, which must all be in range. days is [{ day, doseCount, total }] for every day. */
export function getDailyTotals(datedDoses, medication, range) {
  const unit = findCommonUnit(datedDoses, medication);
  const dayCount = countRangeDays(range);
  const doseCounts = Array(dayCount).fill(0);
  const amounts = Array(dayCount).fill(0);
  for (const { dose, day } of datedDoses) {
    doseCounts[day - range.firstDay] += 1;
    amounts[day - range.firstDay] += dose.amount;
  }

  const total = getTotal(datedDoses, unit);
  return {
    unit,
    limit: findDailyLimit(medication, unit),
    days: doseCounts.map((doseCount, index) => ({
      day: range.firstDay + index,
      doseCount,
      total: unit === null ? doseCount : roundAmount(amounts[index]),
    })),
    total,
    doseCount: datedDoses.length,
    averagePerDay: total / dayCount,
    activeDayCount: doseCounts.filter((doseCount) => doseCount > 0).length,
  };
}

/** Compares two ranges, by dose count unless both have one unit. percentChange is null if previousTotal is 0. */
export function getTrend(datedDoses, previousDatedDoses, medication) {
  const unit = findCommonUnit(previousDatedDoses.concat(datedDoses), medication);
  const previousTotal = getTotal(previousDatedDoses, unit);
  const change = getTotal(datedDoses, unit) - previousTotal;
  return { unit, previousTotal, percentChange: previousTotal === 0 ? null : (change / previousTotal) * 100 };
}
