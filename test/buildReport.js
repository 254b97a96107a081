import { createAppData } from 'domain/appData';
import { createReport } from 'domain/report/createReport';
import { createRange } from 'domain/statistics/datedDoses';
import { NOW } from 'test/builders';
import { getLocalDay } from 'utils/time';

/** Builds the report of collections. options default to every medication, from 2026-10-12 to NOW, without notes. */
export function buildReport(collections, options = {}) {
  const today = getLocalDay(NOW);
  const medicationIds = collections.medications.map(({ id }) => id);
  const defaults = { ...createRange(today, 90), medicationIds, includesNotes: false };
  return createReport(createAppData(collections), { ...defaults, ...options }, today);
}
