import { describeDoseAge, describeUsualDose, formatTotals } from 'domain/doseText';
import { getMedicationStatus, getWaitProgress } from 'domain/limits/status';
import { describeStatus } from 'domain/limits/statusText';
import { getDisplayName } from 'domain/records';
import { isStockLow } from 'domain/stock';
import { formatAmount, toSpokenText } from 'domain/units';
import { formatNumber } from 'utils/numbers';

function describeStock(medication, isSpoken) {
  const { stock, unit } = medication;
  if (stock === null) {
    return 'Not tracked';
  }
  const remaining = `${isSpoken ? formatAmount(stock, unit) : formatNumber(stock)} left`;
  return isStockLow(medication) ? `${remaining} · Low` : remaining;
}

function listFigures(medication, { lastDose, todayTotals }, { now, isSpoken }) {
  return [
    { label: 'Last dose', value: lastDose ? describeDoseAge(lastDose, now, { isSpoken }) : 'None yet' },
    { label: 'Today', value: formatTotals(todayTotals) || 'None' },
    { label: 'Stock', value: describeStock(medication, isSpoken), isWarning: isStockLow(medication) },
  ];
}

function createSpokenSummary(medication, status, options) {
  const badge = describeStatus(status, options);
  const figures = listFigures(medication, status, options).map(({ label, value }) => `${label}: ${value}`);
  const details = [badge.label, badge.detail, ...figures, `Usual dose: ${describeUsualDose(medication)}`];
  return `${getDisplayName(medication)}. ${toSpokenText(details.join('. '))}`;
}

/** Returns everything that a card shows, as plain values, so that a card renders only when one of them changes. */
export function describeMedicationCard(data, medication, now, locale) {
  const status = getMedicationStatus(data, medication, now);
  return {
    badge: describeStatus(status, { now, locale }),
    waitProgress: getWaitProgress(status, now),
    figures: listFigures(medication, status, { now, isSpoken: false }),
    spokenSummary: createSpokenSummary(medication, status, { now, locale, isSpoken: true }),
  };
}
