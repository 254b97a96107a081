import { listEventsWhere } from 'domain/eventSeries';
import { listEntries, listScopes } from 'domain/limits/scopes';
import { listWindowEntries } from 'domain/limits/windows';
import { formatAmount } from 'domain/units';
import { sumAmounts } from 'utils/numbers';
import { formatCount, formatList } from 'utils/text';

/** Returns the name of each scope that counts recent doses of medication for other members, with their 24-hour total. */
function listAffectedTotals(data, medication, now) {
  return listScopes(data, medication)
    .filter((scope) => scope.members.length > 1)
    .flatMap((scope) => {
      const entries = listEntries(data, scope, now).filter(({ dose }) => dose.medicationId === medication.id);
      const amount = sumAmounts(listWindowEntries(entries, now, now).map((entry) => entry.amount ?? 0));
      const amountText = amount > 0 ? ` (${formatAmount(amount, scope.limits.unit)} in the last 24 hours)` : '';
      const name = scope.group ? `“${scope.group.name}”` : 'the limits of its other products';
      return entries.length > 0 ? `${name}${amountText}` : [];
    });
}

/** Returns { message, warning }: what deleting medication removes, and, or else null, what shared totals would lose. */
export function describeDeletion(data, medication, now) {
  const counts = {
    dose: listEventsWhere(data.doseEvents, 'medicationId', medication.id).length,
    reminder: data.reminders.filter(({ medicationId }) => medicationId === medication.id).length,
  };
  const records = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const totals = listAffectedTotals(data, medication, now);

  return {
    message: `${records.length > 0 ? `This also deletes its ${formatList(records)}. It` : 'This'} can’t be undone.`,
    warning:
      totals.length > 0
        ? `Its recent doses would stop counting towards ${formatList(totals)}, so another medication could show OK too early. Archived doses still count.`
        : null,
  };
}
