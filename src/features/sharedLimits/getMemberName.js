import { getDisplayName } from 'domain/records';

/** A new product usually has the name of the archived one that it replaced. */
export function getMemberName(medication) {
  return medication.archived ? `${getDisplayName(medication)} (archived)` : getDisplayName(medication);
}
