import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';

export function useNavigationTheme() {
  const { theme } = useTheme();
  const baseTheme = theme.mode === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = theme.colors;

  return useMemo(() => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }), [baseTheme, background]);
}
