import { deleteDose, logDose, restoreDose, updateDose } from 'domain/doses';

export function createDoseSlice({ applyTransition, log }) {
  async function saveDose(transition) {
    const { isStockClamped, ...results } = await applyTransition(transition);
    if (isStockClamped) {
      log.warn('Stock was clamped to 0');
    }
    return results;
  }

  return {
    logDose: (request) => saveDose((data, environment) => logDose(data, request, environment)),
    updateDose: (doseId, changes) => saveDose((data, environment) => updateDose(data, doseId, changes, environment)),
    deleteDose: (doseId) => applyTransition((data, environment) => deleteDose(data, doseId, environment)),
    restoreDose: (dose) => applyTransition((data, environment) => restoreDose(data, dose, environment)),
  };
}
