import { Button, Card, CardHeader, Text } from 'components/ui';
import { DailyTotalsCard } from 'features/insights/components/DailyTotalsCard';
import { useInsights } from 'features/insights/useInsights';
import { useOpenTab } from 'hooks/useOpenTab';

const DAY_COUNT = 30;
const TITLE = `Last ${DAY_COUNT} days`;
const PLOT_HEIGHT = 68;

export function RecentUsageCard({ medication }) {
  const openTab = useOpenTab();
  const medicationId = medication.id;
  const { totals } = useInsights(medicationId, DAY_COUNT);
  const action = <Button variant="text" label="Insights" onPress={() => openTab('Insights', { medicationId })} />;

  if (totals.doseCount === 0) {
    return (
      <Card gap="xs">
        <CardHeader title={TITLE}>{action}</CardHeader>
        <Text variant="secondary" color="onSurfaceVariant">
          No doses to chart.
        </Text>
      </Card>
    );
  }
  return (
    <DailyTotalsCard title={TITLE} totals={totals} medication={medication} plotHeight={PLOT_HEIGHT} action={action} />
  );
}
