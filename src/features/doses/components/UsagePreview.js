import { MixedUnitsNote } from 'components/MixedUnitsNote';
import { getUsageKey, getUsageLabel, UsageMeter } from 'components/UsageMeter';
import { listUsagesWithDose } from 'domain/limits/checkDose';
import { formatUsage } from 'domain/limits/statusText';

/** Shows how much of each limit would be used with dose. */
export function UsagePreview({ data, dose, now, color }) {
  const usages = listUsagesWithDose(data, dose, now);
  return (
    <>
      {usages.map((usage) => (
        <UsageMeter
          key={getUsageKey(usage)}
          usage={usage}
          color={color}
          label={getUsageLabel(usage, 'With this dose')}
          value={`${formatUsage(usage)} in ${usage.type === 'maxDaysPer30Days' ? '30' : '24 h'}`}
        />
      ))}
      {usages.some((usage) => usage.hasMixedUnits) && <MixedUnitsNote />}
    </>
  );
}
