import isEqual from 'lodash/isEqual';

import { parseOrThrow } from 'domain/errors';
import { deleteRecord, putRecord, requireMedication, requireRecord } from 'domain/records';
import { limitGroupSchema } from 'domain/schemas';
import { toTimestamp } from 'utils/time';

export function findLimitGroup(data, groupId) {
  return data.limitGroups.find(({ id }) => id === groupId) ?? null;
}

export function requireLimitGroup(data, groupId) {
  return requireRecord(findLimitGroup(data, groupId), 'shared limit');
}

function storeLimitGroup(data, fields, now) {
  const group = parseOrThrow(limitGroupSchema, { ...fields, updatedAt: toTimestamp(now) });
  group.members.forEach((member) => requireMedication(data, member.medicationId));
  return { data: putRecord(data, 'limitGroups', group), group };
}

/** Returns { data, group }. */
export function addLimitGroup(data, fields, { now, createId }) {
  return storeLimitGroup(data, { ...fields, id: createId() }, now);
}

/** Returns { data, group }. changes holds only the edited fields. A new amountPerUnit recounts past doses. */
export function updateLimitGroup(data, groupId, changes, { now }) {
  const group = requireLimitGroup(data, groupId);
  const fields = { ...group, ...changes };
  return isEqual(fields, group) ? { data, group } : storeLimitGroup(data, fields, now);
}

export function deleteLimitGroup(data, groupId, { now }) {
  requireLimitGroup(data, groupId);
  return { data: deleteRecord(data, 'limitGroups', groupId, now) };
}

/** Returns data with member replacing the member of its medication in the group, or appended to the group. */
export function putGroupMember(data, groupId, member, environment) {
  const { members } = requireLimitGroup(data, groupId);
  const isSameMedication = (item) => item.medicationId === member.medicationId;
  const nextMembers = members.some(isSameMedication)
    ? members.map((item) => (isSameMedication(item) ? member : item))
    : [...members, member];
  return updateLimitGroup(data, groupId, { members: nextMembers }, environment).data;
}
