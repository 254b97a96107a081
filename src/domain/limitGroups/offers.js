import uniqBy from 'lodash/uniqBy';

import { getIngredientKey, listIngredients, mentionsIngredient } from 'domain/drugs/ingredients';
import { listEventsWhere } from 'domain/eventSeries';
import { findGroupMember } from 'domain/limitGroups/members';
import { findMedication } from 'domain/records';
import { DAY_MS } from 'utils/time';

/** An archived medication is in use for as long as it has a dose in the 24-hour window. */
function isInUse(data, medication, now) {
  const range = { startTime: now - DAY_MS };
  return !medication.archived || listEventsWhere(data.doseEvents, 'medicationId', medication.id, range).length > 0;
}

/** Returns the group that is named after ingredient, or whose members all list it, or null. */
function findIngredientGroup(data, ingredient) {
  const listsIngredient = ({ medicationId }) =>
    mentionsIngredient(findMedication(data, medicationId).clinicalName, ingredient);
  const isForIngredient = (group) => mentionsIngredient(group.name, ingredient) || group.members.every(listsIngredient);
  return data.limitGroups.find(isForIngredient) ?? null;
}

/**
 * Returns [{ ingredient, medications, group }], one for each ingredient that the clinical names of medication and of
 * another medication both list, unless its group already holds them all. group is that group, or null if there is none.
 */
export function listSharedLimitOffers(data, medication, now) {
  const candidates = data.medications.filter((item) => item.id === medication.id || isInUse(data, item, now));
  const ingredients = [medication, ...candidates]
    .flatMap(({ clinicalName }) => listIngredients(clinicalName))
    .filter((ingredient) => mentionsIngredient(medication.clinicalName, ingredient));

  return uniqBy(ingredients, getIngredientKey)
    .map((ingredient) => ({
      ingredient,
      medications: candidates.filter(({ clinicalName }) => mentionsIngredient(clinicalName, ingredient)),
      group: findIngredientGroup(data, ingredient),
    }))
    .filter(({ medications }) => medications.length > 1)
    .filter(({ medications, group }) => !group || medications.some(({ id }) => !findGroupMember(group, id)));
}
