import maxBy from 'lodash/maxBy';
import round from 'lodash/round';

import { listDosesSinceDay, sumDosesByUnit } from 'domain/doseDays';
import { findLatestEvent } from 'domain/eventSeries';
import { createCandidateDose } from 'domain/limits/checkDose';
import { evaluateScope, listLimitTypes } from 'domain/limits/evaluateScope';
import { createEntry, createOwnScope, findMember, listEntries, listScopes } from 'domain/limits/scopes';
import { listScopeUsages } from 'domain/limits/usage';
import { getLocalDay } from 'utils/time';

/** Returns defaultAmount, or the smallest maximum if defaultAmount exceeds it and so could never pass. */
function getCheckedAmount(medication, scopes) {
  const maximums = scopes.map((scope) => {
    const { amountPerUnit } = findMember(scope, medication.id);
    return scope.limits.dailyMax && amountPerUnit ? scope.limits.dailyMax / amountPerUnit : Infinity;
  });
  return Math.min(medication.defaultAmount, medication.maxDoseAmount ?? Infinity, ...maximums);
}

/** Returns the violation whose endTime is the first time at which all limits allow amount, or null if they do now. */
function findBlockingViolation(medication, amount, scopeEntries, now) {
  const findLongestViolation = (time) => {
    const dose = createCandidateDose(medication, { time, amount });
    const violations = scopeEntries.flatMap(({ scope, entries }) =>
      evaluateScope(scope, entries, createEntry(findMember(scope, medication.id), dose), time),
    );
    return maxBy(violations, (violation) => violation.endTime);
  };

  // One wait can end inside another, as when spacing ends on a day that would exceed the days of use.
  let blockingViolation = null;
  let violation = findLongestViolation(now);
  while (violation) {
    blockingViolation = violation;
    violation = findLongestViolation(violation.endTime);
  }
  return blockingViolation;
}

function getWaitStartTime(blockingViolation, scopeEntries, now) {
  const { entries } = scopeEntries.find(({ scope }) => scope.group === blockingViolation.group);
  const dose = blockingViolation.neighborDose ?? entries.at(-1).dose;
  return Math.min(Date.parse(dose.takenAt), now);
}

/** Returns the latest dose of any product of medication, or null. */
export function findLastDose(data, medication) {
  const lastDoses = createOwnScope(data, medication).members.map((member) =>
    findLatestEvent(data.doseEvents, 'medicationId', member.medication.id),
  );
  return maxBy(lastDoses, (dose) => dose?.takenAt) ?? null;
}

function getTodayTotals(data, medication, today) {
  const { members } = createOwnScope(data, medication);
  return sumDosesByUnit(members.flatMap((member) => listDosesSinceDay(data, member.medication.id, today, today)));
}

export function isDailyMaxReached(usage) {
  return usage.type !== 'maxDaysPer30Days' && usage.total >= usage.limit;
}

function getStatusKind(blockingViolation, usages) {
  if (!blockingViolation) {
    return 'ok';
  }
  return usages.some(isDailyMaxReached) ? 'maxReached' : 'wait';
}

/**
 * Returns what the badge and its row show. kind is 'ok', 'wait' or 'maxReached'.
 * blockingViolation, startTime and endTime describe the wait, and are null when kind is 'ok'.
 */
export function getMedicationStatus(data, medication, now) {
  const scopes = listScopes(data, medication).filter((scope) => listLimitTypes(scope).length > 0);
  const scopeEntries = scopes.map((scope) => ({ scope, entries: listEntries(data, scope, now) }));
  const usages = scopeEntries.flatMap(({ scope, entries }) => listScopeUsages(scope, entries, now, now));
  const blockingViolation = findBlockingViolation(medication, getCheckedAmount(medication, scopes), scopeEntries, now);

  return {
    kind: getStatusKind(blockingViolation, usages),
    hasLimits: scopes.length > 0,
    hasMixedUnits: usages.some((usage) => usage.hasMixedUnits),
    usages,
    blockingViolation,
    startTime: blockingViolation && getWaitStartTime(blockingViolation, scopeEntries, now),
    endTime: blockingViolation && blockingViolation.endTime,
    lastDose: findLastDose(data, medication),
    todayTotals: getTodayTotals(data, medication, getLocalDay(now)),
  };
}

/** Returns the elapsed fraction of the wait, from 0 to 1 in whole percent, or null if there is no wait. */
export function getWaitProgress(status, now) {
  return status.kind === 'ok' ? null : round((now - status.startTime) / (status.endTime - status.startTime), 2);
}
