import { TabScreen } from 'components/ui';

export function RemindersScreen() {
  return <TabScreen title="Reminders" />;
}
