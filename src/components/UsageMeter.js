import lowerFirst from 'lodash/lowerFirst';

import { Meter } from 'components/ui';
import { formatUsage } from 'domain/limits/statusText';

const USAGE_LABELS = {
  dailyMax: 'Last 24 hours',
  maxDosesPer24Hours: 'Doses in 24 hours',
  maxDaysPer30Days: 'Days used in the last 30',
};

export function getUsageKey(usage) {
  return `${usage.group?.id}/${usage.type}`;
}

/** Returns label, after the name of the shared limit if usage belongs to one. */
export function getUsageLabel(usage, label = USAGE_LABELS[usage.type]) {
  return usage.group ? `${usage.group.name}, ${lowerFirst(label)}` : label;
}

/** Shows the usage of one limit. The part of its total above its previousTotal, if it has one, is drawn lighter. */
export function UsageMeter({ usage, color, label = getUsageLabel(usage), value = formatUsage(usage) }) {
  const { total, previousTotal = total, limit } = usage;
  return (
    <Meter
      label={label}
      value={value}
      valueColor={total > limit ? 'error' : 'onSurface'}
      color={total > limit ? 'error' : color}
      fraction={previousTotal / limit}
      previewFraction={total / limit}
    />
  );
}
