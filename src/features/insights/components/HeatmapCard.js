import { CalendarHeatmap, HeatmapLegend } from 'components/charts';
import { Card, CardHeader } from 'components/ui';
import { useMedicationColor } from 'contexts/ThemeContext';
import { useOpenHistoryDay } from 'features/insights/useOpenHistoryDay';

const TITLE = 'Doses a day';

/** medication is null for all medications. */
export function HeatmapCard({ totals, medication }) {
  const color = useMedicationColor(medication);
  const openHistoryDay = useOpenHistoryDay(medication);
  return (
    <Card gap="xs">
      <CardHeader title={TITLE}>
        <HeatmapLegend color={color} />
      </CardHeader>
      <CalendarHeatmap title={TITLE} totals={totals} color={color} onOpenDay={openHistoryDay} />
    </Card>
  );
}
