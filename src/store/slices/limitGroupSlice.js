import { addLimitGroup, deleteLimitGroup, updateLimitGroup } from 'domain/limitGroups/transitions';
import { updateLimitGroupWithNewProducts } from 'domain/productReplacement';

export function createLimitGroupSlice({ applyTransition }) {
  return {
    addLimitGroup: (fields) => applyTransition((data, environment) => addLimitGroup(data, fields, environment)),
    updateLimitGroup: (groupId, changes) =>
      applyTransition((data, environment) => updateLimitGroup(data, groupId, changes, environment)),
    updateLimitGroupWithNewProducts: (groupId, changes, medicationIds) =>
      applyTransition((data, environment) =>
        updateLimitGroupWithNewProducts(data, groupId, changes, medicationIds, environment),
      ),
    deleteLimitGroup: (groupId) => applyTransition((data, environment) => deleteLimitGroup(data, groupId, environment)),
  };
}
