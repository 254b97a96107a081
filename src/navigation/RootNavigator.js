import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from 'contexts/ThemeContext';
import { ABOUT_SCREENS } from 'features/about/screens';
import { BACKUP_SCREENS } from 'features/backup/screens';
import { MedicationDetailScreen } from 'features/medicationDetail/MedicationDetailScreen';
import { MEDICATION_FORM_SCREENS } from 'features/medicationForm/screens';
import { ArchivedMedicationsScreen } from 'features/medications/ArchivedMedicationsScreen';
import { REMINDER_SCREENS } from 'features/reminders/screens';
import { ReportScreen } from 'features/report/ReportScreen';
import { FontScreen } from 'features/settings/FontScreen';
import { SHARED_LIMIT_SCREENS } from 'features/sharedLimits/screens';
import { TipJarScreen } from 'features/tips/TipJarScreen';
import { DeepLinkHandler } from 'features/voice/DeepLinkHandler';
import { VOICE_SCREENS } from 'features/voice/screens';
import { TabNavigator } from 'navigation/TabNavigator';

const Stack = createNativeStackNavigator();

// The full-screen back gesture of iOS 26 would take a drag across a chart. The edge swipe remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS = {
  Tabs: TabNavigator,
  MedicationDetail: MedicationDetailScreen,
  ArchivedMedications: ArchivedMedicationsScreen,
  Report: ReportScreen,
  Font: FontScreen,
  TipJar: TipJarScreen,
  ...MEDICATION_FORM_SCREENS,
  ...SHARED_LIMIT_SCREENS,
  ...REMINDER_SCREENS,
  ...BACKUP_SCREENS,
  ...VOICE_SCREENS,
  ...ABOUT_SCREENS,
};

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <DeepLinkHandler />
    </NavigationContainer>
  );
}
