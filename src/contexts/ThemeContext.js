import { createContext, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useAppStore, useDeviceSetting } from 'contexts/AppContext';
import { selectPreferences } from 'store/selectors';
import { createTheme, getMedicationColor } from 'styles/theme';
import { memoizeByReference } from 'utils/memoize';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { theme: themePreference, fontFamily } = useAppStore(selectPreferences);
  const systemColorScheme = useColorScheme();
  const fontScale = useDeviceSetting('fontScale');
  const { width: windowWidth } = useWindowDimensions();
  const isDark = (themePreference === 'system' ? systemColorScheme : themePreference) === 'dark';

  return <ThemeContext value={createTheme({ isDark, fontFamily, fontScale, windowWidth })}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

const getMemoizedStyleFactory = memoizeByReference((createStyles) => memoizeByReference(createStyles));

/** Returns createStyles(theme), computed once per theme for all instances of a component. */
export function useStyles(createStyles) {
  return getMemoizedStyleFactory(createStyles)(useTheme());
}

/** Returns the colour of medication in the current theme, or the primary colour if medication is null. */
export function useMedicationColor(medication) {
  const theme = useTheme();
  return medication ? getMedicationColor(theme, medication) : theme.colors.primary;
}
