import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { HistoryScreen } from 'features/history/HistoryScreen';
import { InsightsScreen } from 'features/insights/InsightsScreen';
import { MedicationsScreen } from 'features/medications/MedicationsScreen';
import { RemindersScreen } from 'features/reminders/RemindersScreen';
import { SettingsScreen } from 'features/settings/SettingsScreen';
import { TabBar } from 'navigation/TabBar';
import { useTabPreloading } from 'navigation/useTabPreloading';

const Tabs = createBottomTabNavigator();

const SCREENS = Object.entries({
  Medications: MedicationsScreen,
  History: HistoryScreen,
  Insights: InsightsScreen,
  Reminders: RemindersScreen,
  Settings: SettingsScreen,
});

export function TabNavigator() {
  const { preloadedTabCount, touchHandlers } = useTabPreloading(SCREENS.length);
  return (
    <View style={styles.container} {...touchHandlers}>
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {SCREENS.map(([name, component], index) => (
          <Tabs.Screen key={name} name={name} component={component} options={{ lazy: index >= preloadedTabCount }} />
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
