import groupBy from 'lodash/groupBy';
import upperFirst from 'lodash/upperFirst';

import { sumDosesByUnit } from 'domain/doseDays';
import { formatTotals, RELIEF_LABELS } from 'domain/doseText';
import { listLimitTypes } from 'domain/limits/evaluateScope';
import { formatLimit } from 'domain/limits/statusText';
import { truncateIndications } from 'domain/statistics/patterns';
import { formatAmount } from 'domain/units';
import { formatList, normalizeText } from 'utils/text';
import { formatDuration, formatFullDate } from 'utils/timeFormat';

const MAX_INDICATION_COUNT = 10;

const LIMIT_PHRASES = {
  minIntervalHours: (limit, group) => `at least ${limit} ${group ? 'between different medications' : 'apart'}`,
  dailyMax: (limit) => `at most ${limit} in 24 hours`,
  maxDosesPer24Hours: (limit) => `at most ${limit} in 24 hours`,
  maxDaysPer30Days: (limit) => `at most ${limit} in any 30`,
  maxDoseAmount: (limit) => `at most ${limit} at a time`,
};

/** Returns "Oct 12, 2026 – Jan 9, 2027". */
export function formatRange({ firstDay, lastDay }) {
  return firstDay === lastDay ? formatFullDate(firstDay) : `${formatFullDate(firstDay)} – ${formatFullDate(lastDay)}`;
}

/** Returns what identifies medication beyond its display name, without repeating a part of its clinical name. */
export function describeProduct({ nickname, clinicalName, strength, form, archived }) {
  const details = [strength, form].filter(
    (detail) => detail && !` ${normalizeText(clinicalName)} `.includes(` ${normalizeText(detail)} `),
  );
  return [nickname && clinicalName, ...details, archived && 'archived'].filter(Boolean).join(' · ');
}

/** Returns "40 tablets". If some of doses had another strength than medication has now, it totals each strength. */
export function describeTotals(medication, doses) {
  if (doses.length === 0) {
    return 'None';
  }
  if (doses.every(({ strength }) => strength === null || strength === medication.strength)) {
    return formatTotals(sumDosesByUnit(doses));
  }
  const dosesByStrength = groupBy(doses, ({ strength }) => `strength ${strength ?? 'not recorded'}`);
  return formatList(
    Object.entries(dosesByStrength).map(([label, group]) => `${formatTotals(sumDosesByUnit(group))} (${label})`),
  );
}

function describeLimits(scope) {
  const { limits, group } = scope;
  const phrases = listLimitTypes(scope).map((type) =>
    LIMIT_PHRASES[type](formatLimit({ type, limit: limits[type], unit: limits.unit }), group),
  );
  return upperFirst(phrases.join(', ')) || 'None';
}

/** The name of a shared limit can name its members, so it is shown only if all of them are in the report. */
function describeSharedLimits(scope, medicationsById) {
  const hasAllMembers = scope.members.every(({ medication }) => medication.id in medicationsById);
  return hasAllMembers ? `${describeLimits(scope)} (${scope.group.name})` : describeLimits(scope);
}

/** Returns the labelled lines of a section of report: [{ label, text }]. */
export function listSectionFacts({ medication, scopes, firstDoseDay, gaps, indications, reliefRatings }, report) {
  const [ownScope, ...sharedScopes] = scopes;
  const indicationTexts = truncateIndications(indications, MAX_INDICATION_COUNT).map(
    ({ indication, doseCount }) => `${indication} (${doseCount})`,
  );
  const reliefTexts = reliefRatings.map(
    ({ reliefRating, doseCount }) => `${RELIEF_LABELS[reliefRating]} (${doseCount})`,
  );
  const startsInRange = firstDoseDay > report.range.firstDay && firstDoseDay <= report.range.lastDay;

  return [
    { label: 'Usual dose', text: formatAmount(medication.defaultAmount, medication.unit) },
    { label: 'Limits set', text: describeLimits(ownScope) },
    ...sharedScopes.map((scope) => ({
      label: 'Shared limit',
      text: describeSharedLimits(scope, report.medicationsById),
    })),
    { label: 'First logged', text: startsInRange && formatFullDate(firstDoseDay) },
    {
      label: 'Between doses',
      text: gaps && `Median ${formatDuration(gaps.medianMs)}, shortest ${formatDuration(gaps.shortest.durationMs)}`,
    },
    { label: 'Reasons', text: indicationTexts.join(', ') },
    { label: 'Did it help?', text: reliefTexts.join(', ') },
  ].filter(({ text }) => text);
}
