// Builders of minimal As Needed and MedTimer backups. Drug names and figures are test inputs, not dosing advice.

/** 2027-01-02 at 13:00 UTC. */
export const EVENT_SECONDS = 1_798_894_800;

/** Builds an export with one medication, and one dose of it for each of events. */
export function buildAsNeededExport({ medication: medicationFields, events = [], ...fields } = {}) {
  const medication = { id: 'A1C0FFEE-4B7D-4E21-9A3C-000000000001', clinicalName: 'Ibuprofen', ...medicationFields };
  return {
    exportDate: '2027-01-08T18:00:00Z',
    medications: [medication],
    events: events.map((eventFields, index) => ({
      id: `E7E27ABC-4B7D-4E21-9A3C-${String(index).padStart(12, '0')}`,
      eventType: 'dose_taken',
      date: '2027-01-02T13:00:00Z',
      medication,
      dose: { amount: 2, unit: 'tablet' },
      ...eventFields,
    })),
    ...fields,
  };
}

/** Builds a backup in which each of events is by default a manual dose. A medicine's fields may include reminders. */
export function buildMedTimerBackup({ medicines = [{}], events = [] } = {}) {
  const entries = medicines.map(({ reminders, ...fields }) => ({
    medicine: { name: 'Ibuprofen', ...fields },
    reminders,
  }));
  const fullEvents = events.map((fields) => ({
    medicineName: 'Ibuprofen',
    amount: '1 tablet',
    status: 'TAKEN',
    remindedTimestamp: EVENT_SECONDS,
    processedTimestamp: EVENT_SECONDS,
    reminderId: -1,
    ...fields,
  }));
  return { medicines: { version: 26, list: entries }, events: { version: 26, list: fullEvents } };
}
