import { TabScreen } from 'components/ui';

export function InsightsScreen() {
  return <TabScreen title="Insights" />;
}
