import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const LIGHT_THEME = createTheme({ lightColors: LIGHT_COLORS, mode: 'light' });
const DARK_THEME = createTheme({ darkColors: DARK_COLORS, mode: 'dark' });

/** Follows the system's color scheme unless `mode` ('light' or 'dark') is given. */
export function AppThemeProvider({ mode, children }) {
  const systemMode = useColorScheme();

  return <ThemeProvider theme={(mode ?? systemMode) === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>;
}
