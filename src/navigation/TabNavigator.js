import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HistoryScreen } from 'features/history/HistoryScreen';
import { InsightsScreen } from 'features/insights/InsightsScreen';
import { MedicationsScreen } from 'features/medications/MedicationsScreen';
import { RemindersScreen } from 'features/reminders/RemindersScreen';
import { SettingsScreen } from 'features/settings/SettingsScreen';
import { TabBar } from 'navigation/TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Medications" component={MedicationsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
