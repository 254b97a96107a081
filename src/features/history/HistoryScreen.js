import { TabScreen } from 'components/ui';

export function HistoryScreen() {
  return <TabScreen title="History" />;
}
