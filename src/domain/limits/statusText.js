import { isDailyMaxReached } from 'domain/limits/status';
import { formatAmount } from 'domain/units';
import { formatNumber } from 'utils/numbers';
import { formatCount } from 'utils/text';
import { MINUTE_MS } from 'utils/time';
import { formatDuration, formatSpokenDuration, formatTimeWithDay } from 'utils/timeFormat';

export const MIXED_UNITS_TEXT = 'Mixed units – total not checked';
export const NO_LIMITS_TEXT = 'No limits set';

/** Formats the end of a wait, rounded up to the minute so that the wait is over at the time shown. */
export function formatEndTime(endTime, now, locale) {
  return formatTimeWithDay(Math.ceil(endTime / MINUTE_MS) * MINUTE_MS, now, locale);
}

/** Returns the limit of a usage or a violation with its unit: "6 tablets", "3 doses", "9 days" or "6 hours". */
export function formatLimit({ type, limit, unit }) {
  const countNouns = { minIntervalHours: 'hour', maxDosesPer24Hours: 'dose', maxDaysPer30Days: 'day' };
  return type in countNouns ? formatCount(limit, countNouns[type]) : formatAmount(limit, unit);
}

/** Returns "4 of 6 tablets", "1 of 2 doses" or "8 of 9 days". */
export function formatUsage(usage) {
  return `${formatNumber(usage.total)} of ${formatLimit(usage)}`;
}

function describeUsage(usage, { isSpoken, omitsUnit = false }) {
  const prefix = usage.group ? `${usage.group.name}: ` : '';
  if (usage.type === 'maxDaysPer30Days') {
    return `${prefix}${formatUsage(usage)} in the last 30`;
  }
  const isShort = omitsUnit && usage.type === 'dailyMax' && !usage.group;
  const figures = isShort ? `${formatNumber(usage.total)} of ${formatNumber(usage.limit)}` : formatUsage(usage);
  return `${prefix}${figures} in 24 ${isSpoken ? 'hours' : 'h'}`;
}

/** Returns the usage to show beside the badge, or undefined if none adds to it. */
function findShownUsage({ usages, blockingViolation, todayTotals }) {
  const isBlocking = (usage) => usage.type === blockingViolation?.type && usage.group === blockingViolation.group;
  const usage = usages.find(isBlocking) ?? usages.find(isDailyMaxReached) ?? usages.find((item) => !item.hasMixedUnits);
  const repeatsBadge = usage?.type === 'dailyMax' && usage.group === null && usage.total === usage.limit;
  // After midnight, today's total no longer explains a reached maximum.
  const repeatsTodayTotal = todayTotals.some(({ amount, unit }) => amount === usage?.total && unit === usage.unit);
  return repeatsBadge && repeatsTodayTotal ? undefined : usage;
}

function listDetails(status, { now, locale, isSpoken }) {
  if (!status.hasLimits) {
    return [NO_LIMITS_TEXT];
  }
  const { blockingViolation } = status;
  const usage = findShownUsage(status);
  const details = [];
  if (blockingViolation) {
    details.push(`Until ${formatEndTime(status.endTime, now, locale)}`);
  }
  if (blockingViolation?.type === 'minIntervalHours' && blockingViolation.group) {
    details.push(`${blockingViolation.group.name} spacing`);
  } else if (usage) {
    details.push(describeUsage(usage, { isSpoken, omitsUnit: blockingViolation !== null && !isSpoken }));
  }
  if (status.hasMixedUnits) {
    details.push(MIXED_UNITS_TEXT);
  }
  return details.length > 0 ? details : ['Within the limits you set'];
}

export function getBadge(status, { now, isSpoken = false }) {
  if (status.kind === 'maxReached') {
    return { tone: 'error', label: 'Daily max reached' };
  }
  if (status.kind === 'wait') {
    const format = isSpoken ? formatSpokenDuration : formatDuration;
    return { tone: 'warning', label: `Wait ${format(status.endTime - now, Math.ceil)}` };
  }
  return { tone: status.hasLimits && !status.hasMixedUnits ? 'success' : 'neutral', label: 'OK' };
}

/**
 * Returns the badge for status: { tone, label, detail }, where detail is the line beside it.
 * tone is 'success', 'neutral', 'warning' or 'error'. isSpoken spells out units and durations.
 */
export function describeStatus(status, { now, locale, isSpoken = false }) {
  const options = { now, locale, isSpoken };
  return { ...getBadge(status, options), detail: listDetails(status, options).join(isSpoken ? '. ' : ' · ') };
}
