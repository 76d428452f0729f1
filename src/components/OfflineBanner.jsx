import { mdiWifiOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** `message` can say what still works on the screen that shows it. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation();

  return <Notice icon={mdiWifiOff} message={message ?? t('common:offline')} style={style} variant="warning" />;
}
