import { createAppData } from 'domain/appData';
import { getMedicationStatus } from 'domain/limits/status';
import { describeDeletion } from 'domain/medicationDeletion';
import { buildDose, buildMedication, NOW } from 'test/builders';

const oldProduct = buildMedication({ minIntervalHours: 6 });
const newProduct = buildMedication({ minIntervalHours: 6, replacedMedicationIds: [oldProduct.id] });

function createDataWithDoseOf(medication) {
  return createAppData({ medications: [oldProduct, newProduct], doseEvents: [buildDose(medication, { hoursAgo: 1 })] });
}

it('makes a restored old product wait after a dose of the new one', () => {
  expect(getMedicationStatus(createDataWithDoseOf(newProduct), oldProduct, NOW).kind).toBe('wait');
});

it("includes a dose of the old product in today's total of the new one", () => {
  const { todayTotals } = getMedicationStatus(createDataWithDoseOf(oldProduct), newProduct, NOW);

  expect(todayTotals).toEqual([{ unit: 'tablet', amount: 2 }]);
});

it('warns that deleting the old product would end the wait of the new one', () => {
  expect(describeDeletion(createDataWithDoseOf(oldProduct), oldProduct, NOW).warning).toContain('OK too early');
});
