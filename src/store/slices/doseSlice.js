import { deleteDose, logDose, restoreDose, updateDose } from 'domain/doses';
import { selectDataWithPendingDoses } from 'store/selectors';

export function createDoseSlice({ applyTransition, log, getState }) {
  async function saveDose(transition) {
    const { isStockClamped, ...results } = await applyTransition(transition);
    if (isStockClamped) {
      log.warn('Stock was clamped to 0');
    }
    return results;
  }

  return {
    logDose: (request) =>
      saveDose((data, environment) => logDose(data, request, environment, selectDataWithPendingDoses(getState()))),
    updateDose: (doseId, changes) => saveDose((data, environment) => updateDose(data, doseId, changes, environment)),
    deleteDose: (doseId) => applyTransition((data, environment) => deleteDose(data, doseId, environment)),
    restoreDose: (dose) => applyTransition((data, environment) => restoreDose(data, dose, environment)),
  };
}
