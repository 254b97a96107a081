import { addMedication, deleteMedication, updateMedication } from 'domain/medications';
import { replaceProduct } from 'domain/productReplacement';
import { addRefill, setStockCount } from 'domain/stock';

export function createMedicationSlice({ applyTransition }) {
  return {
    addMedication: (fields) => applyTransition((data, environment) => addMedication(data, fields, environment)),
    updateMedication: (medicationId, changes) =>
      applyTransition((data, environment) => updateMedication(data, medicationId, changes, environment)),
    replaceProduct: (medicationId, changes) =>
      applyTransition((data, environment) => replaceProduct(data, medicationId, changes, environment)),
    deleteMedication: (medicationId) =>
      applyTransition((data, environment) => deleteMedication(data, medicationId, environment)),
    addRefill: (medicationId, amount) =>
      applyTransition((data, environment) => addRefill(data, medicationId, amount, environment)),
    setStockCount: (medicationId, countedStock) =>
      applyTransition((data, environment) => setStockCount(data, medicationId, countedStock, environment)),
  };
}
