// modules/sincedose/README.md defines the snapshot. Fields are listed one by one, so that no note can enter it.

import pick from 'lodash/pick';

import { findNearestColor } from 'domain/appearance';
import { hasSameDefinitions, listChangedDoses } from 'domain/companion/dataChanges';
import { SNAPSHOT_VERSION } from 'domain/companion/readSnapshot';
import { listStatusPeriods } from 'domain/companion/statusPeriods';
import { listEventsWhere, listLatestEvents } from 'domain/eventSeries';
import { getLookbackMs, listScopes } from 'domain/limits/scopes';
import { findLastDose } from 'domain/limits/status';
import { findMedication, getDisplayName, listActiveMedications } from 'domain/records';
import { getWaitAlertId } from 'domain/reminders/waitAlerts';
import { formatAmount } from 'domain/units';
import { DAY_MS } from 'utils/time';

const LIMIT_FIELDS = ['unit', 'minIntervalHours', 'dailyMax', 'maxDosesPer24Hours', 'maxDaysPer30Days'];
const GROUP_FIELDS = ['id', 'name', 'members', ...LIMIT_FIELDS];
const MEDICATION_FIELDS = [
  'id',
  'clinicalName',
  'nickname',
  'archived',
  'defaultAmount',
  'maxDoseAmount',
  'replacedMedicationIds',
  ...LIMIT_FIELDS,
];
/** Covers every dose that counts as today's, whatever its UTC offset and the phone's. */
const MIN_LOOKBACK_MS = 3 * DAY_MS;

function listAffectingIds(data, medication) {
  const members = listScopes(data, medication).flatMap((scope) => scope.members);
  return [...new Set(members.map((member) => member.medication.id))];
}

/** Returns, by medication id, how far back a limit or total of activeMedications reads. Archived members are included. */
function getLookbacksById(data, activeMedications) {
  const lookbacksById = new Map();
  for (const scope of activeMedications.flatMap((medication) => listScopes(data, medication))) {
    for (const { medication } of scope.members) {
      const earlierLookbackMs = lookbacksById.get(medication.id) ?? MIN_LOOKBACK_MS;
      lookbacksById.set(medication.id, Math.max(earlierLookbackMs, getLookbackMs(scope.limits)));
    }
  }
  return lookbacksById;
}

function createVoiceDose({ id, medicationId, amount, unit, takenAt, utcOffsetMinutes }) {
  return { id, medicationId, amount, unit, takenAt, utcOffsetMinutes };
}

/** Returns the doses since lookbackMs before now or, if there are none, the last one. */
function listVoiceDoses(data, { id, lookbackMs }, now) {
  const recentDoses = listEventsWhere(data.doseEvents, 'medicationId', id, { startTime: now - lookbackMs });
  const doses = recentDoses.length > 0 ? recentDoses : listLatestEvents(data.doseEvents, 'medicationId', id, 1);
  return doses.map(createVoiceDose);
}

function createVoiceMedication(data, { id, lookbackMs }, now) {
  const doses = listVoiceDoses(data, { id, lookbackMs }, now);
  return { ...pick(findMedication(data, id), MEDICATION_FIELDS), lookbackMs, doses };
}

function createWatchMedication(data, medication, now) {
  const lastDose = findLastDose(data, medication);
  return {
    id: medication.id,
    name: getDisplayName(medication),
    colorHex: findNearestColor(medication.colorHex).dark,
    amount: medication.defaultAmount,
    unit: medication.unit,
    amountText: formatAmount(medication.defaultAmount, medication.unit),
    lastDoseTime: lastDose && Date.parse(lastDose.takenAt),
    affectedByIds: listAffectingIds(data, medication),
    periods: listStatusPeriods(data, medication, now),
  };
}

/** Returns, by medication id, the ids of the wait alerts that a dose of that medication makes wrong. */
function groupWaitAlertIds(data) {
  const alertIds = {};
  for (const medication of data.medications.filter(({ waitAlertEnabled }) => waitAlertEnabled)) {
    for (const id of listAffectingIds(data, medication)) {
      alertIds[id] = [...(alertIds[id] ?? []), getWaitAlertId(medication.id)];
    }
  }
  return alertIds;
}

function createMedications(data, now) {
  const activeMedications = listActiveMedications(data.medications);
  const lookbacks = [...getLookbacksById(data, activeMedications)];
  return {
    watchMedications: activeMedications.map((medication) => createWatchMedication(data, medication, now)),
    voiceMedications: lookbacks.map(([id, lookbackMs]) => createVoiceMedication(data, { id, lookbackMs }, now)),
  };
}

/** Returns the medications of previous.snapshot, with those that a changed dose affects computed again. */
function updateMedications(previous, data, now) {
  const changedIds = new Set(listChangedDoses(previous.data, data).map((dose) => dose.medicationId));
  const isChanged = (id) => changedIds.has(id);
  return {
    watchMedications: previous.snapshot.watchMedications.map((item) =>
      item.affectedByIds.some(isChanged) ? createWatchMedication(data, findMedication(data, item.id), now) : item,
    ),
    voiceMedications: previous.snapshot.voice.medications.map((item) =>
      isChanged(item.id) ? { ...item, doses: listVoiceDoses(data, item, now) } : item,
    ),
  };
}

/** previous is an earlier { data, snapshot }. It makes the snapshot after a dose cheaper, and changes no answer. */
export function createSnapshot(data, { now, locale, processedIds, previous = null }) {
  const canReuse = previous !== null && hasSameDefinitions(previous.data, data);
  const { watchMedications, voiceMedications } = canReuse
    ? updateMedications(previous, data, now)
    : createMedications(data, now);

  return {
    version: SNAPSHOT_VERSION,
    publishedTime: now,
    processedIds,
    watchMedications,
    phraseMedications: data.preferences.appLockEnabled ? [] : watchMedications.map(({ id, name }) => ({ id, name })),
    waitAlertIds: groupWaitAlertIds(data),
    voice: {
      appLockEnabled: data.preferences.appLockEnabled,
      locale,
      medications: voiceMedications,
      limitGroups: data.limitGroups.map((group) => pick(group, GROUP_FIELDS)),
    },
  };
}
