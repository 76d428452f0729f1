import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

export function Spinner({ color = 'primary', size = 'large', ...props }) {
  const { t } = useTranslation();
  const { theme } = useTheme();

  return <ActivityIndicator aria-label={t('common:loading')} color={theme.colors[color]} size={size} {...props} />;
}
