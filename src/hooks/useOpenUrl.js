import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/toast/showToast';

export function useOpenUrl() {
  const { t } = useTranslation();

  // A managed device can have its browser or store disabled.
  return (url) => Linking.openURL(url).catch(() => showToast(t('paywall:notices.linkFailed', { url }), 'danger'));
}
