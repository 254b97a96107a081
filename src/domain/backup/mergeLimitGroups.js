// A "version" is { group, medicationsById }: one copy's group, and the medications as that copy knew them.

import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';

import { indexById } from 'domain/backup/collections';
import { isPlaceholder } from 'domain/backup/placeholders';
import { findGroupMember } from 'domain/limitGroups/members';
import { isSameStrength } from 'domain/productReplacement';

const listMemberIds = ({ group }) => group.members.map(({ medicationId }) => medicationId);

function listVersions({ limitGroups, medications }) {
  const medicationsById = indexById(medications);
  return limitGroups.map((group) => ({ group, medicationsById }));
}

/** Returns true if version has an amountPerUnit that was entered for the unit and strength of medication. */
function hasAmountFor({ group, medicationsById }, medication) {
  if (!findGroupMember(group, medication.id)) {
    return false;
  }
  const known = medicationsById.get(medication.id);
  return (
    isPlaceholder(known) || (known.unit === medication.unit && isSameStrength(known.strength, medication.strength))
  );
}

/** versions are sorted newest first. */
function resolveGroup(versions, medicationsById, tombstonesById) {
  const [newest] = versions;
  // Deleting a medication removed it from that copy's group, so one that returns rejoins.
  const returningIds = versions.flatMap(listMemberIds).filter((id) => tombstonesById.has(id));
  const memberIds = union(listMemberIds(newest), returningIds);
  // A product that replaced a member joins, unless the newest version could have included it.
  const successorIds = [...medicationsById.values()]
    .filter(({ id }) => !newest.medicationsById.has(id))
    .filter(({ replacedMedicationIds }) => replacedMedicationIds.some((id) => memberIds.includes(id)))
    .map(({ id }) => id);

  const sameUnitVersions = versions.filter(({ group }) => group.unit === newest.group.unit);
  const members = union(memberIds, successorIds).map((medicationId) => {
    const source = sameUnitVersions.find((version) => hasAmountFor(version, medicationsById.get(medicationId)));
    return source ? findGroupMember(source.group, medicationId) : { medicationId, amountPerUnit: null };
  });
  return { ...newest.group, members };
}

/**
 * Returns the newer version of each group, or the local one on a tie, with members that fit the merged medications.
 * local and imported are { limitGroups, medications }, and their groups have no deleted members.
 */
export function mergeLimitGroups(local, imported, { medications, tombstones }) {
  const medicationsById = indexById(medications);
  const tombstonesById = indexById(tombstones);
  const versionsByGroupId = groupBy([local, imported].flatMap(listVersions), 'group.id');
  return Object.values(versionsByGroupId).map((versions) =>
    resolveGroup(orderBy(versions, 'group.updatedAt', 'desc'), medicationsById, tombstonesById),
  );
}
