import { countWindowDays, listUsedDays, listWindowEntries } from 'domain/limits/windows';
import { sumAmounts } from 'utils/numbers';
import { getLocalDay } from 'utils/time';

/**
 * Returns how much of each cumulative limit of scope is used at time: [{ type, limit, unit, group, total }].
 * A dailyMax usage also has hasMixedUnits, which is true if its total omits a dose in another unit.
 */
export function listScopeUsages(scope, entries, time, now) {
  const { limits, group } = scope;
  const windowEntries = listWindowEntries(entries, time, now);
  const createUsage = (type, total) => ({ type, limit: limits[type], unit: limits.unit, group, total });
  const usages = [];

  if (limits.dailyMax) {
    usages.push({
      ...createUsage('dailyMax', sumAmounts(windowEntries.map((entry) => entry.amount ?? 0))),
      hasMixedUnits: windowEntries.some((entry) => entry.amount === null),
    });
  }
  if (limits.maxDosesPer24Hours) {
    usages.push(createUsage('maxDosesPer24Hours', windowEntries.length));
  }
  if (limits.maxDaysPer30Days) {
    const usedDays = listUsedDays(entries, getLocalDay(now));
    usages.push(createUsage('maxDaysPer30Days', countWindowDays(usedDays, getLocalDay(time))));
  }
  return usages;
}
