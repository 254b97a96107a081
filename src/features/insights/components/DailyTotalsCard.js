import { DailyTotalsChart } from 'components/charts';
import { Note } from 'components/Note';
import { Card, CardHeader, Text } from 'components/ui';
import { useMedicationColor } from 'contexts/ThemeContext';
import { formatTotal } from 'domain/statistics/statisticsText';
import { useOpenHistoryDay } from 'features/insights/useOpenHistoryDay';

/** medication is null for all medications. action replaces the total in the header. */
export function DailyTotalsCard({ title, totals, medication, plotHeight = 80, action }) {
  const color = useMedicationColor(medication);
  const openHistoryDay = useOpenHistoryDay(medication);
  const hasMixedUnits = medication !== null && totals.unit === null;

  return (
    <Card gap="xs">
      <CardHeader title={title}>
        {action ?? (
          <Text variant="secondary" color="onSurfaceVariant">
            {formatTotal(totals.total, totals.unit)}
          </Text>
        )}
      </CardHeader>
      <DailyTotalsChart
        title={title}
        totals={totals}
        color={color}
        plotHeight={plotHeight}
        onOpenDay={openHistoryDay}
      />
      {hasMixedUnits && <Note icon="info-circle" text="Mixed units, so the bars count doses." />}
    </Card>
  );
}
