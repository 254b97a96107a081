import sumBy from 'lodash/sumBy';

import { EmptyCard } from 'components/EmptyCard';
import { Card, CardHeader, Meter, Text } from 'components/ui';
import { RELIEF_LABELS } from 'domain/doseText';
import { truncateIndications } from 'domain/statistics/patterns';
import { formatCount } from 'utils/text';

const MAX_INDICATION_COUNT = 8;

export function IndicationsCard({ indications, ...props }) {
  const rows = truncateIndications(indications, MAX_INDICATION_COUNT).map(({ indication, doseCount }) => ({
    label: indication,
    doseCount,
  }));
  const emptyText = 'Add a reason when you log a dose, and it is counted here.';
  return <DoseCountCard title="Reasons" rows={rows} emptyText={emptyText} {...props} />;
}

export function ReliefCard({ reliefRatings, ...props }) {
  const rows = reliefRatings.map(({ reliefRating, doseCount }) => ({ label: RELIEF_LABELS[reliefRating], doseCount }));
  const emptyText = 'Tap a dose in History to say whether it helped.';
  return <DoseCountCard title="Did it help?" rows={rows} emptyText={emptyText} {...props} />;
}

/** Shows each of rows, [{ label, doseCount }], as its share of their sum. */
function DoseCountCard({ title, rows, emptyText, totalDoseCount, color }) {
  const countedDoseCount = sumBy(rows, 'doseCount');

  if (rows.length === 0) {
    return <EmptyCard title={title} message={emptyText} />;
  }
  return (
    <Card>
      <CardHeader title={title}>
        <Text variant="secondary" color="onSurfaceVariant">
          {`${countedDoseCount} of ${formatCount(totalDoseCount, 'dose')}`}
        </Text>
      </CardHeader>
      {rows.map(({ label, doseCount }, index) => (
        <Meter
          key={index}
          label={label}
          value={formatCount(doseCount, 'dose')}
          fraction={doseCount / countedDoseCount}
          color={color}
        />
      ))}
    </Card>
  );
}
