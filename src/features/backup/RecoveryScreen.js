import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from 'contexts/ThemeContext';
import { RecoveryOptionsScreen } from 'features/backup/RecoveryOptionsScreen';
import { BACKUP_SCREENS } from 'features/backup/screens';

const Stack = createNativeStackNavigator();

const SCREENS = { Recovery: RecoveryOptionsScreen, ...BACKUP_SCREENS };

/** Replaces the app after a failed read. It has its own stack, from which no other screen can be reached. */
export function RecoveryScreen() {
  const { colors } = useTheme();
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
