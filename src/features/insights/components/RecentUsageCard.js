import { EmptyCard } from 'components/EmptyCard';
import { Button } from 'components/ui';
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
    return <EmptyCard title={TITLE} message="No doses to chart." action={action} />;
  }
  return (
    <DailyTotalsCard title={TITLE} totals={totals} medication={medication} plotHeight={PLOT_HEIGHT} action={action} />
  );
}
