import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { IconName } from '@/theme/icons';

/** `message` can say what still works on the screen that shows it. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();

  return <Notice icon={IconName.wifiOff} message={message ?? t('common:offline')} style={style} variant="warning" />;
}
