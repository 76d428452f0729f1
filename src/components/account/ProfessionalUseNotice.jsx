import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { IconName } from '@/theme/icons';

export function ProfessionalUseNotice() {
  const { t } = useTranslation();

  return <Notice icon={IconName.shieldAccountOutline} message={t('common:professionalUseNotice')} />;
}
